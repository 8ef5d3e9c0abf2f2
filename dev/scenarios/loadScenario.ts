import { clearAllTables } from '../../src/database/clearAllTables';
import { writeDeviceState } from '../../src/database/deviceState';
import { saveEntitySet } from '../../src/database/entities';
import { DEFAULT_DEVICE_STATE, type DeviceState } from '../../src/domain/deviceState';
import type { EntitySet } from '../../src/domain/records/recordTypes';
import type { AppContext } from '../../src/services/services';
import { createNurseEntities } from './nurse';

interface Scenario {
  createEntities?: (context: AppContext) => EntitySet;
  deviceState?: Partial<DeviceState>;
}

const SCENARIOS: Record<string, Scenario> = {
  onboarding: { deviceState: { hasCompletedOnboarding: false } },
  empty: {},
  nurse: { createEntities: createNurseEntities },
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

interface ScenarioAdditions {
  entities?: EntitySet;
  deviceState?: Partial<DeviceState>;
}

/** Replaces all stored data with the sample data set `name`, then stores `additions`. */
export async function loadScenario(
  context: AppContext,
  name: string,
  additions: ScenarioAdditions = {},
): Promise<void> {
  const scenario = SCENARIOS[name];
  if (!scenario) throw new Error(`scenario "${name}" is not one of ${SCENARIO_NAMES.join(', ')}`);
  await context.database.write(async (writer) => {
    await clearAllTables(writer);
    await saveEntitySet(writer, scenario.createEntities?.(context) ?? {});
    await saveEntitySet(writer, additions.entities ?? {});
    await writeDeviceState(writer, {
      ...DEFAULT_DEVICE_STATE,
      hasCompletedOnboarding: true,
      ...scenario.deviceState,
      ...additions.deviceState,
    });
  });
}
