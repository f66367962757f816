import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Page } from '@/components/Page';
import { Action } from '@/components/ui/Action';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { LongList } from '@/components/ui/LongList';
import { Words } from '@/components/ui/Words';
import { instrumentById } from '@/data/instruments';
import { scaleById } from '@/data/scales';
import type { Tuning } from '@/data/tunings';
import { useGo } from '@/hooks/useGo';
import { LABEL_MODE_NAMES } from '@/lib/theory/labels';
import { scaleTitle } from '@/lib/theory/spelling';
import { resolveTuning } from '@/lib/tunings';
import {
  applyPreset,
  discardPreset,
  renamePreset,
  saveSetupAs,
  usePresets,
  type Preset,
} from '@/stores/presetStore';
import { useSetup } from '@/stores/setupStore';
import { useCustomTunings } from '@/stores/tuningStore';
import { GAP } from '@/theme/measures';

import { NameSheet } from './NameSheet';

type Question = { kind: 'save' } | { kind: 'rename' | 'delete'; preset: Preset };

const describe = (preset: Preset, custom: Tuning[]) =>
  [
    scaleTitle(preset.keyName, scaleById(preset.scaleId)),
    instrumentById(preset.instrumentId).name,
    resolveTuning(preset, custom).name,
    LABEL_MODE_NAMES[preset.labelMode],
  ].join(' · ');

export function PresetsScreen() {
  const go = useGo();
  const presets = usePresets(({ items }) => items);
  const newestFirst = useMemo(() => [...presets].reverse(), [presets]);
  const custom = useCustomTunings(({ items }) => items);
  const suggestion = useSetup(({ study }) => scaleTitle(study.tonic, study.scale));
  const [question, setQuestion] = useState<Question>();
  const close = () => setQuestion(undefined);
  const apply = (preset: Preset) => {
    applyPreset(preset);
    go.goBack();
  };

  return (
    <Page title="Presets" glyph="presets">
      <LongList
        data={newestFirst}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Action
            label="Save current setup"
            glyph="add"
            style={styles.save}
            onPress={() => setQuestion({ kind: 'save' })}
          />
        }
        ListEmptyComponent={
          <Words ink="inkSoft" style={styles.empty}>
            No presets yet — save your current setup
          </Words>
        }
        renderItem={({ item: preset }) => (
          <ChoiceRow title={preset.name} detail={describe(preset, custom)} onPress={() => apply(preset)}>
            <GlyphButton
              glyph="edit"
              label={`Rename ${preset.name}`}
              onPress={() => setQuestion({ kind: 'rename', preset })}
            />
            <GlyphButton
              glyph="discard"
              label={`Delete ${preset.name}`}
              onPress={() => setQuestion({ kind: 'delete', preset })}
            />
          </ChoiceRow>
        )}
      />
      {question?.kind === 'save' && (
        <NameSheet title="Name this setup" initial={suggestion} onSave={saveSetupAs} onClose={close} />
      )}
      {question?.kind === 'rename' && (
        <NameSheet
          title="Rename preset"
          initial={question.preset.name}
          onSave={(name) => renamePreset(question.preset.id, name)}
          onClose={close}
        />
      )}
      {question?.kind === 'delete' && (
        <ConfirmSheet
          title={`Delete “${question.preset.name}”?`}
          message="This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => discardPreset(question.preset.id)}
          onClose={close}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  save: { marginBottom: GAP.snug },
  empty: { padding: GAP.wide, textAlign: 'center' },
});
