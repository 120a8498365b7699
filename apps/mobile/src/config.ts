import { UserFacingError } from '@ebbkey/client';
import buildSettingsJson from '../build-settings.json';

/** The values in build-settings.json. A setting that is not configured is an empty string. */
export interface BuildSettings {
  /** An HTTPS origin without a trailing slash. */
  defaultInstanceUrl: string;
  googleWebClientId: string;
  googleIosClientId: string;
}

export const buildSettings: BuildSettings = buildSettingsJson;

/** @throws UserFacingError if the setting is empty. */
export function requireBuildSetting(name: keyof BuildSettings, settings = buildSettings): string {
  if (settings[name] === '') throw createMissingSettingError(name);
  return settings[name];
}

export function createMissingSettingError(name: keyof BuildSettings): UserFacingError {
  return new UserFacingError(
    `This sign-in isn’t set up in this build (${name} is missing). Use Company instance.`,
  );
}
