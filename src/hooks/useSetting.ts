import { changeSettings, useSettings, type Settings } from '@/stores/settingsStore';

/** One setting as the `value` and `onChange` that every control takes. */
export function useSetting<Field extends keyof Settings>(field: Field) {
  return {
    value: useSettings((settings) => settings[field]),
    onChange: (value: Settings[Field]) => changeSettings({ [field]: value }),
  };
}
