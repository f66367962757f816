import { usePreventRemove } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';

import { Page } from '@/components/Page';
import { AppButton } from '@/components/ui/AppButton';
import { FieldError } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { GroupName, Panel } from '@/components/ui/Panel';
import { columnStyles, Scroller } from '@/components/ui/Scroller';
import type { Routes } from '@/constants/routes';
import { useRecords } from '@/hooks/useRecords';
import { lowerStringNotice, tuningForm } from '@/lib/forms/tuningForm';
import { pitchName } from '@/lib/theory/notes';
import { tuningsFor } from '@/lib/tunings';
import { useSetup } from '@/stores/setupStore';
import { createTuning, editTuning, tuningRecords } from '@/stores/tuningStore';
import { SPACE } from '@/theme/sizes';

import { StringField } from './StringField';

const UNREAD = 'Your saved tunings couldn’t be read to check the name. Press Save to try again';

/** Edits a custom tuning, or makes a new one starting from the current tuning. */
export function TuningFormScreen({ navigation, route }: NativeStackScreenProps<Routes, 'TuningForm'>) {
  const custom = useRecords(tuningRecords);
  const current = useSetup(({ tuning }) => tuning);
  const edited = custom.items.find(({ id }) => id === route.params.tuningId);
  const [{ instrumentId, strings }] = useState(edited ?? current);
  const [initial] = useState({ name: edited?.name ?? '', strings: strings.map(pitchName) });
  const [draft, setDraft] = useState(initial);
  const [status, setStatus] = useState<'typing' | 'refused' | 'done'>('typing');
  const [askingToLeave, setAskingToLeave] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const panel = useRef<View>(null);
  const stringFields = useRef<(View | null)[]>([]);

  const form = useMemo(() => {
    const others = tuningsFor(instrumentId, custom.items).filter((tuning) => tuning !== edited);
    return tuningForm(others.map(({ name }) => name));
  }, [instrumentId, custom.items, edited]);
  const { data, error } = form.safeParse(draft);
  // What is merely unfinished waits for Save; what is past a limit or taken shows at once.
  const issues =
    status === 'done'
      ? []
      : (error?.issues.filter(({ code }) => status === 'refused' || code === 'custom') ?? []);
  const errorAt = (...path: (string | number)[]) =>
    issues.find((issue) => isEqual(issue.path, path))?.message;
  /** The first field that is wrong: a string's index, or undefined for the name. */
  const wrongString = error?.issues[0].path[1] as number | undefined;
  const refusal = error
    ? `Check ${wrongString === undefined ? 'the name' : `string ${strings.length - wrongString}`}`
    : custom.status === 'unread' && UNREAD;

  usePreventRemove(status !== 'done' && !isEqual(draft, initial), () => setAskingToLeave(true));
  useEffect(() => {
    if (status === 'done') navigation.goBack();
  }, [status, navigation]);

  function scrollToWrongField(): void {
    const scrollTo = (y: number) => scroller.current?.scrollTo({ y, animated: false });
    if (wrongString === undefined) scrollTo(0);
    else stringFields.current[wrongString]?.measureLayout(panel.current!, (_, y) => scrollTo(y));
  }

  function save(): void {
    if (status === 'done') return;
    if (!data || refusal) {
      setStatus('refused');
      void tuningRecords.sync();
      scrollToWrongField();
    } else if (edited) {
      void editTuning(edited.id, draft.name === initial.name ? { strings: data.strings } : data);
      setStatus('done');
    } else if (createTuning(instrumentId, data)) setStatus('done');
  }

  return (
    <Page
      title={edited ? 'Edit tuning' : 'New tuning'}
      icon="instrument"
      action={<AppButton label="Save" onPress={save} />}
    >
      {status === 'refused' && refusal && (
        <View style={REFUSAL}>
          <FieldError>{`Not saved yet. ${refusal}.`}</FieldError>
        </View>
      )}
      <Scroller ref={scroller}>
        <Panel ref={panel}>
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
              notice={lowerStringNotice(draft.strings, i)}
              ref={(field) => void (stringFields.current[i] = field)}
              onChange={(typed) =>
                setDraft({
                  ...draft,
                  strings: draft.strings.map((old, row) => (row === i ? typed : old)),
                })
              }
            />
          ))}
        </Panel>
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

const REFUSAL = [columnStyles.width, { paddingHorizontal: SPACE.lg }];
