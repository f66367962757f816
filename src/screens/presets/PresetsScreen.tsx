import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/Page';
import { AppButton } from '@/components/ui/AppButton';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { LongList } from '@/components/ui/LongList';
import { columnStyles } from '@/components/ui/Scroller';
import { AppText } from '@/components/ui/AppText';
import { UnreadNotice } from '@/components/UnreadNotice';
import { instrumentById } from '@/data/instruments';
import { scaleById } from '@/data/scales';
import type { Tuning } from '@/data/tunings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecords } from '@/hooks/useRecords';
import { unusedName } from '@/lib/forms/name';
import { LABEL_MODE_NAMES } from '@/lib/theory/labels';
import { writtenTitle } from '@/lib/theory/spelling';
import { resolveTuning } from '@/lib/tunings';
import { applyPreset } from '@/stores/positionStore';
import { deletePreset, presetRecords, renamePreset, saveSetupAs, type Preset } from '@/stores/presetStore';
import type { ReadStatus } from '@/stores/recordStore';
import { useSettings } from '@/stores/settingsStore';
import { tuningRecords } from '@/stores/tuningStore';
import { SPACE } from '@/theme/sizes';

import { NameSheet } from './NameSheet';

type Dialog = { kind: 'save'; suggestion: string } | { kind: 'rename' | 'delete'; preset: Preset };

const titleOf = ({ keyName, scaleId }: Pick<Preset, 'keyName' | 'scaleId'>) =>
  writtenTitle(keyName, scaleById(scaleId));

const SYSTEM_WORDS = { penta: 'Box', box: 'Box', '3nps': '3NPS', caged: 'Position' };

/** Without its CAGED letter, which would need the positions of every row worked out. */
function positionOf({ positionSystem, positionIndex }: Preset): string[] {
  if (!positionSystem || positionIndex === 0) return [];
  return [positionSystem === 'open' ? 'Open position' : `${SYSTEM_WORDS[positionSystem]} ${positionIndex}`];
}

function describe(preset: Preset, custom: { items: Tuning[]; status: ReadStatus }): string {
  const tuning = resolveTuning(preset, custom.items);
  const isKnown = tuning.id === preset.tuningId || custom.status === 'read';
  return [
    titleOf(preset),
    instrumentById(preset.instrumentId).name,
    isKnown ? tuning.name : 'A tuning that couldn’t be read',
    LABEL_MODE_NAMES[preset.labelMode],
    ...positionOf(preset),
  ].join(' · ');
}

export function PresetsScreen() {
  const navigation = useAppNavigation();
  const { items: presets, status } = useRecords(presetRecords);
  const newestFirst = useMemo(() => [...presets].reverse(), [presets]);
  const custom = useRecords(tuningRecords);
  const [dialog, setDialog] = useState<Dialog>();
  const [savedId, setSavedId] = useState<string>();
  const close = () => setDialog(undefined);
  const namesBut = (own?: Preset) => presets.filter(({ id }) => id !== own?.id).map(({ name }) => name);
  const askForName = () => {
    if (presetRecords.checkRoom())
      setDialog({ kind: 'save', suggestion: unusedName(titleOf(useSettings.getState()), namesBut()) });
  };
  const apply = (preset: Preset) => {
    applyPreset(preset);
    navigation.goBack();
  };

  return (
    <Page title="Presets" icon="presets">
      <View style={[columnStyles.width, styles.head]}>
        <AppButton label="Save current setup" icon="add" onPress={askForName} />
        <UnreadNotice what="presets" status={status} onRetry={presetRecords.sync} />
        {status === 'read' && presets.length === 0 && (
          <AppText color="muted" style={styles.empty}>
            No presets yet — save your current setup
          </AppText>
        )}
      </View>
      {presets.length > 0 && (
        <LongList
          data={newestFirst}
          // One that has just been saved is at the top.
          chosenIndex={0}
          revealKey={savedId}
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
      )}
      {dialog?.kind === 'save' && (
        <NameSheet
          title="Name this setup"
          initial={dialog.suggestion}
          taken={namesBut()}
          onSave={(name) => setSavedId(saveSetupAs(name)?.id)}
          onClose={close}
        />
      )}
      {dialog?.kind === 'rename' && (
        <NameSheet
          title="Rename preset"
          initial={dialog.preset.name}
          taken={namesBut(dialog.preset)}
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
  head: { gap: SPACE.md, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  empty: { padding: SPACE.xl, textAlign: 'center' },
});
