export const SETTING_OPTIONS = {
  angleMode: ['deg', 'rad'],
  fractionDenominator: [2, 4, 8, 16, 32, 64],
  dimensionFormat: ['ftInFrac', 'decFt', 'decIn', 'metric'],
  decimals: [0, 1, 2, 3, 4, 5, 6],
  airUnits: ['ip', 'si'],
  keyClick: [true, false],
  language: ['system', 'en', 'es'],
} as const;

export type SettingName = keyof typeof SETTING_OPTIONS;
export const SETTING_NAMES = Object.keys(SETTING_OPTIONS) as SettingName[];

export type Settings = {
  readonly [Name in SettingName]: (typeof SETTING_OPTIONS)[Name][number];
};

export const DEFAULT_SETTINGS: Settings = {
  angleMode: 'deg',
  fractionDenominator: 16,
  dimensionFormat: 'ftInFrac',
  decimals: 4,
  airUnits: 'ip',
  keyClick: true,
  language: 'system',
};
