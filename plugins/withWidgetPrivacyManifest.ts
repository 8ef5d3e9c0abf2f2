import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const TARGET_NAME = 'ExpoWidgetsTarget';
const FILE_NAME = 'PrivacyInfo.xcprivacy';

/** The methods used here of the `xcode` package's project, which has no type declarations. */
interface XcodeProject {
  pbxNativeTargetSection(): Record<string, { name?: string; buildPhases: { comment: string }[] }>;
  pbxFileReferenceSection(): Record<string, { path?: string }>;
  generateUuid(): string;
  addBuildPhase(paths: string[], type: string, comment: string, targetId: string): void;
  addToPbxBuildFileSection(buildFile: object): void;
  addToPbxResourcesBuildPhase(buildFile: object): void;
}

function addManifestResource(project: XcodeProject): void {
  const [targetId, target] =
    Object.entries(project.pbxNativeTargetSection()).find(([, { name }]) => name === TARGET_NAME) ??
    [];
  const [fileRef] =
    Object.entries(project.pbxFileReferenceSection()).find(([, { path }]) =>
      path?.includes(FILE_NAME),
    ) ?? [];
  if (!targetId || !fileRef)
    throw new Error(`The Xcode project lacks ${TARGET_NAME} or ${FILE_NAME}`);
  // An earlier prebuild added it.
  if (target?.buildPhases.some(({ comment }) => comment === 'Resources')) return;

  const buildFile = {
    uuid: project.generateUuid(),
    fileRef,
    target: targetId,
    basename: FILE_NAME,
    group: 'Resources',
  };
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetId);
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
}

/**
 * Bundles the app's privacy manifest in the widget extension too. They share one file because the
 * extension links React Native, whose reasons `pod install` adds only to the app's manifest.
 */
export const withWidgetPrivacyManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    addManifestResource(modConfig.modResults as XcodeProject);
    return modConfig;
  });
