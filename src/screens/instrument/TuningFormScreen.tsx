import { usePreventRemove } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import { Page } from '@/components/Page';
import { AppButton } from '@/components/ui/AppButton';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { GroupName, Panel } from '@/components/ui/Panel';
import { Scroller } from '@/components/ui/Scroller';
import { FieldError } from '@/components/ui/AppText';
import type { Routes } from '@/constants/routes';
import { tuningForm } from '@/lib/forms/tuningForm';
import { pitchName } from '@/lib/theory/notes';
import { tuningsFor } from '@/lib/tunings';
import { useSetup } from '@/stores/setupStore';
import { createTuning, editTuning, useCustomTunings } from '@/stores/tuningStore';

import { StringField } from './StringField';

/** Edits a custom tuning, or makes a new one starting from the current tuning. */
export function TuningFormScreen({ navigation, route }: NativeStackScreenProps<Routes, 'TuningForm'>) {
  const custom = useCustomTunings(({ items }) => items);
  const current = useSetup(({ tuning }) => tuning);
  const edited = custom.find(({ id }) => id === route.params.tuningId);
  const { instrumentId, strings } = edited ?? current;
  const [initial] = useState({ name: edited?.name ?? '', strings: strings.map(pitchName) });
  const [draft, setDraft] = useState(initial);
  const [status, setStatus] = useState<'typing' | 'refused' | 'done'>('typing');
  const [askingToLeave, setAskingToLeave] = useState(false);

  const others = tuningsFor(instrumentId, custom).filter((tuning) => tuning !== edited);
  const { data, error } = tuningForm(others.map(({ name }) => name)).safeParse(draft);
  // What is merely unfinished waits for Save; what is past a limit or taken shows at once.
  const issues =
    status === 'done'
      ? []
      : (error?.issues.filter(({ code }) => status === 'refused' || code === 'custom') ?? []);
  const errorAt = (...path: (string | number)[]) =>
    issues.find((issue) => issue.path.join() === path.join())?.message;

  usePreventRemove(status !== 'done' && JSON.stringify(draft) !== JSON.stringify(initial), () =>
    setAskingToLeave(true),
  );
  useEffect(() => {
    if (status === 'done') navigation.goBack();
  }, [status, navigation]);

  function save(): void {
    if (status === 'done') return;
    if (!data) return setStatus('refused');
    if (edited) void editTuning(edited.id, data);
    else createTuning(instrumentId, data);
    setStatus('done');
  }

  return (
    <Page title={edited ? 'Edit tuning' : 'New tuning'} icon="instrument">
      <Scroller>
        <Panel>
          <Field
            label="Name"
            value={draft.name}
            error={errorAt('name')}
            onChangeText={(name) => setDraft({ ...draft, name })}
          />
          <GroupName>Note and octave, lowest string first</GroupName>
          {draft.strings.map((value, i) => (
            <StringField
              key={i}
              string={draft.strings.length - i}
              value={value}
              error={errorAt('strings', i)}
              onChange={(typed) =>
                setDraft({
                  ...draft,
                  strings: draft.strings.map((old, place) => (place === i ? typed : old)),
                })
              }
            />
          ))}
        </Panel>
        {status === 'refused' && error && (
          <FieldError>{`Not saved yet. ${error.issues[0].message}.`}</FieldError>
        )}
        <AppButton label="Save" onPress={save} />
      </Scroller>
      {askingToLeave && (
        <ConfirmSheet
          title="Discard your changes?"
          message="This tuning has not been saved."
          confirmLabel="Discard"
          onConfirm={() => setStatus('done')}
          onClose={() => setAskingToLeave(false)}
        />
      )}
    </Page>
  );
}
