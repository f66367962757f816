import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Page } from '@/components/Page';
import { AppButton } from '@/components/ui/AppButton';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { LongList } from '@/components/ui/LongList';
import { AppText } from '@/components/ui/AppText';
import { instrumentById } from '@/data/instruments';
import { scaleById } from '@/data/scales';
import type { Tuning } from '@/data/tunings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { LABEL_MODE_NAMES } from '@/lib/theory/labels';
import { scaleTitle } from '@/lib/theory/spelling';
import { resolveTuning } from '@/lib/tunings';
import {
  applyPreset,
  deletePreset,
  renamePreset,
  saveSetupAs,
  usePresets,
  type Preset,
} from '@/stores/presetStore';
import { useSetup } from '@/stores/setupStore';
import { useCustomTunings } from '@/stores/tuningStore';
import { SPACE } from '@/theme/sizes';

import { NameSheet } from './NameSheet';

type Dialog = { kind: 'save' } | { kind: 'rename' | 'delete'; preset: Preset };

const describe = (preset: Preset, custom: Tuning[]) =>
  [
    scaleTitle(preset.keyName, scaleById(preset.scaleId)),
    instrumentById(preset.instrumentId).name,
    resolveTuning(preset, custom).name,
    LABEL_MODE_NAMES[preset.labelMode],
  ].join(' · ');

export function PresetsScreen() {
  const navigation = useAppNavigation();
  const presets = usePresets(({ items }) => items);
  const newestFirst = useMemo(() => [...presets].reverse(), [presets]);
  const custom = useCustomTunings(({ items }) => items);
  const suggestion = useSetup(({ neckScale }) => scaleTitle(neckScale.tonic, neckScale.scale));
  const [dialog, setDialog] = useState<Dialog>();
  const close = () => setDialog(undefined);
  const apply = (preset: Preset) => {
    applyPreset(preset);
    navigation.goBack();
  };

  return (
    <Page title="Presets" icon="presets">
      <LongList
        data={newestFirst}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <AppButton
            label="Save current setup"
            icon="add"
            style={styles.save}
            onPress={() => setDialog({ kind: 'save' })}
          />
        }
        ListEmptyComponent={
          <AppText color="muted" style={styles.empty}>
            No presets yet — save your current setup
          </AppText>
        }
        renderItem={({ item: preset }) => (
          <ChoiceRow title={preset.name} detail={describe(preset, custom)} onPress={() => apply(preset)}>
            <AppIconButton
              icon="edit"
              label={`Rename ${preset.name}`}
              onPress={() => setDialog({ kind: 'rename', preset })}
            />
            <AppIconButton
              icon="delete"
              label={`Delete ${preset.name}`}
              onPress={() => setDialog({ kind: 'delete', preset })}
            />
          </ChoiceRow>
        )}
      />
      {dialog?.kind === 'save' && (
        <NameSheet title="Name this setup" initial={suggestion} onSave={saveSetupAs} onClose={close} />
      )}
      {dialog?.kind === 'rename' && (
        <NameSheet
          title="Rename preset"
          initial={dialog.preset.name}
          onSave={(name) => renamePreset(dialog.preset.id, name)}
          onClose={close}
        />
      )}
      {dialog?.kind === 'delete' && (
        <ConfirmSheet
          title={`Delete “${dialog.preset.name}”?`}
          message="This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => deletePreset(dialog.preset.id)}
          onClose={close}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  save: { marginBottom: SPACE.md },
  empty: { padding: SPACE.xl, textAlign: 'center' },
});
