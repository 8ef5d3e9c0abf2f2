import { withSettingsGradle, type ConfigPlugin } from 'expo/config-plugins';

const WEAR_PROJECT_SETTINGS = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../watch/wear')
`;

/** Adds watch/wear to the Gradle build, as the project `:wear`. */
export const withWearApp: ConfigPlugin = (config) =>
  withSettingsGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(WEAR_PROJECT_SETTINGS)) {
      modConfig.modResults.contents += WEAR_PROJECT_SETTINGS;
    }
    return modConfig;
  });
