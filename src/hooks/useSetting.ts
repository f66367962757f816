import { changeSettings, useSettings, type Settings } from '@/stores/settingsStore';

/** One setting as the `value` and `onChange` that every control takes. `change` is for a store's own action. */
export function useSetting<Field extends keyof Settings>(field: Field, change = changeSettings) {
  return {
    value: useSettings((settings) => settings[field]),
    onChange: (value: Settings[Field]) => change({ [field]: value }),
  };
}
