import { launch } from '@test/app';
import { gapsOf } from '@test/hearing';
import { createMemoryStorage } from '@test/memoryStorage';

const FOLDS = [/^Drill: /, /^Position: /, /^Notes: /];

async function open(settings = {}) {
  const app = await launch({
    settings: {
      keyName: 'A',
      scaleId: 'minor-pentatonic',
      drillType: 'penta2nps',
      drillBpm: 120,
      ...settings,
    },
  });
  await app.press('Drills', ...FOLDS);
  return app;
}

test('it counts in with the metronome’s sound, lights each note, and resumes at the same note', async () => {
  const app = await open({ metronomeSound: 'wood' });
  await app.press('Box 2', 'Start');
  await app.wait(1.9);
  expect(app.engine.heard().map(({ sound }) => sound)).toEqual(Array(4).fill('wood'));
  expect(app.getByText('Count-in 4')).toBeTruthy();
  await app.wait(1);
  expect([app.notesHeard(), app.isLit({ string: 5, fret: 10 })]).toEqual([[48, 50, 52, 55], true]);
  await app.press('Pause');
  await app.wait(5);
  expect(app.isLit({ string: 5, fret: 10 })).toBe(true);
  await app.press('Resume');
  await app.wait(1);
  expect(app.isLit({ string: 5, fret: 10 })).toBe(true);
  await app.wait(1.7);
  expect(app.notesHeard()).toEqual([48, 50, 52, 55, 55, 57]);
});

test('with note audio off only clicks sound, and a refused wake lock is ignored', async () => {
  const app = await open();
  app.keepAwake.activateKeepAwakeAsync.mockRejectedValue(new Error('No wake lock'));
  await app.flip('Play the notes');
  await app.press('Start');
  await app.wait(2.2);
  expect([app.notesHeard(), app.isLit({ string: 6, fret: 5 })]).toEqual([[], true]);
});

test('a call pauses it, and with keep-awake off the screen is never held', async () => {
  const app = await open({ keepAwake: false });
  await app.press('Start');
  await app.wait(3);
  await app.run(app.engine.interrupt);
  expect(app.getByLabelText('Resume')).toBeTruthy();
  expect(app.keepAwake.activateKeepAwakeAsync).not.toHaveBeenCalled();
});

test('a drill that does not suit the scale is disabled with the reason, and another stands in', async () => {
  const app = await open({ drillType: 'nps3' });
  expect(app.getByText('3NPS run: Needs a 7-note scale')).toBeTruthy();
  expect(app.getByLabelText('3NPS run').props.accessibilityState.disabled).toBe(true);
  expect(app.getByLabelText('Sequence of 3').props.accessibilityState.checked).toBe(true);
});

test('it follows a change of tempo, and goes on from the same note', async () => {
  const app = await open();
  await app.press('Start');
  await app.wait(2.2);
  await app.enter('Tempo', '60');
  await app.wait(2);
  const notes = app.engine.heard().filter(({ kind }) => kind === 'note');
  expect(notes.map(({ midi, when }) => `${midi}@${when.toFixed(2)}`).join(' ')).toBe(
    '45@2.05 48@2.30 50@2.55 52@3.05 55@3.55 57@4.05',
  );
});

const isChosen = (app, label) => app.getByLabelText(label).props.accessibilityState.checked;
const clickTempos = (app) => {
  const times = app.engine.heard().flatMap(({ kind, when }) => (kind === 'click' ? [when] : []));
  return [...new Set(gapsOf(times).map((gap) => Math.round(60 / gap)))];
};

test('folded, the options say what is chosen', async () => {
  const app = await launch({ settings: { drillType: 'chromatic', drillPlaysNotes: false } });
  await app.press('Drills');
  expect(
    app
      .getAllByLabelText(/^(Drill|Position|Notes|Tempo ramp): /)
      .map(({ props }) => props.accessibilityLabel),
  ).toEqual([
    'Drill: Chromatic warm-up',
    'Position: CAGED 1 (C) · Frets 1–4',
    'Notes: 4 a beat · Clicks only',
    'Tempo ramp: Off',
  ]);
});

test('a change of drill stops one that is running', async () => {
  const app = await open();
  await app.press('Start');
  await app.wait(2.2);
  await app.run(() => jest.requireActual('@/stores/settingsStore').changeSettings({ drillType: 'thirds' }));
  expect(app.engine.heard(99)).toEqual(app.engine.heard());
  expect(app.getByLabelText('Start')).toBeTruthy();
});

test('paused, it keeps its note when what is chosen is tapped, and starts over for anything else', async () => {
  const app = await open({ drillType: 'thirds' });
  await app.press('Start', 'Pause', ...FOLDS, 'Thirds', 'Pentatonic boxes', 'Box 1', 'Frets 5–8', '2');
  expect(app.getByLabelText('Resume')).toBeTruthy();
  await app.press('Stop');
  for (const other of ['Triads', 'Frets 17–20', 'Box 3', 'CAGED', '4']) {
    await app.press('Start', 'Pause', ...FOLDS, other);
    expect([other, app.queryByLabelText('Resume')]).toEqual([other, null]);
  }
});

test('a drill starts from the fretboard’s position, keeps its own, and changes nothing at home', async () => {
  const home = { keyName: 'G', scaleId: 'major', positionSystem: 'caged', positionIndex: 2 };
  const app = await open({ ...home, drillType: 'triads' });
  expect(isChosen(app, 'CAGED 2 (A)')).toBe(true);
  await app.press('3NPS run', '3NPS 1', 'Thirds');
  expect(isChosen(app, 'CAGED 5 (D)')).toBe(true);
  await app.press('3NPS', '3NPS 2', /^Frets 17/, 'Start');
  await app.wait(2.2);
  expect([app.notesHeard(), app.isLit({ string: 6, fret: 17 })]).toEqual([[57], true]);
  await app.press('Back');
  expect(app.storage.json('settings')).toMatchObject(home);
  await app.press('Drills', ...FOLDS);
  expect(isChosen(app, '3NPS 2')).toBe(true);
  await app.press('Back');
  await app.run(() => jest.requireActual('@/stores/settingsStore').changeSettings({ positionIndex: 3 }));
  await app.press('Drills', ...FOLDS);
  expect(isChosen(app, 'CAGED 3 (G)')).toBe(true);
});

test('choosing a drill sets the notes a beat that suit it, and says when thirds are not thirds', async () => {
  const app = await open({ drillNotesPerBeat: 1 });
  await app.press('Sequence of 3');
  expect(isChosen(app, '3')).toBe(true);
  await app.press('4', 'Sequence of 3');
  expect([isChosen(app, '4'), app.queryByText(/skips a note/)]).toEqual([true, null]);
  await app.press('Thirds');
  expect([isChosen(app, '2'), app.queryAllByText(/skips a note/).length]).toEqual([true, 1]);
});

test('while it runs, the beat and the tempo replace the options, and the first note is lit at once', async () => {
  const app = await open({ beatLevels: ['silent', 'normal', 'silent'] });
  const glows = () => [0, 1, 2, 3].map((beat) => app.getByTestId(`glow-${beat}`).props.style.at(-1).opacity);
  expect(app.getByText(/^4 beats a bar/)).toBeTruthy();
  await app.press('Start');
  await app.wait(0.04);
  expect([app.isLit({ string: 6, fret: 5 }), app.queryByLabelText('Thirds'), glows()]).toEqual([
    true,
    null,
    [0, 0, 0, 0],
  ]);
  await app.wait(2.6);
  const clicks = app.engine.heard().filter(({ kind }) => kind === 'click');
  expect(clicks.map(({ when, accent }) => `${when.toFixed(2)}${accent ? '>' : ''}`).join(' ')).toBe(
    '0.05> 0.55 1.05 1.55 2.55',
  );
  expect(glows()).toEqual([0, 1, 0, 0]);
});

test('it speeds up each pass; a nudge or a pause keeps what it has reached, and the saved tempo stays', async () => {
  const app = await open({ drillBpm: 240, drillStep: 20, drillTarget: 300 });
  const tempo = () => app.getByLabelText('Tempo').props.value;
  await app.press('Tempo ramp: Off');
  await app.flip('Use the ramp');
  await app.press('Start');
  await app.wait(5);
  expect([tempo(), clickTempos(app)]).toEqual(['260', [240, 260]]);
  await app.press('Decrease tempo');
  await app.wait(1);
  expect(clickTempos(app)).toEqual([240, 260, 259]);
  await app.press('Pause', 'Resume');
  expect(tempo()).toBe('259');
  await app.wait(20);
  expect([tempo(), ...clickTempos(app).slice(-3)]).toEqual(['300', 279, 299, 300]);
  await app.press('Stop');
  expect([tempo(), app.storage.json('settings').drillBpm]).toEqual(['240', 240]);
});

test('from above its target, a drill that speeds up holds its tempo', async () => {
  const app = await open({ drillBpm: 240, drillSpeedsUp: true, drillTarget: 120 });
  await app.press('Start');
  await app.wait(9);
  expect(clickTempos(app)).toEqual([240]);
});

test('the engine is given what Start or Resume will play ahead of the press, and nothing while it runs', async () => {
  const app = await open();
  const prepared = () => app.engine.prepare.mock.lastCall[0];
  const firstNote = () => [prepared().beatAt(4).bpm, prepared().beatAt(4).sounds[1].midi];
  await app.enter('Tempo', '60');
  await app.press('Box 2');
  expect(firstNote()).toEqual([60, 48]);
  await app.press('Start');
  const atStart = prepared();
  await app.wait(5.2);
  await app.press('Increase tempo');
  expect(prepared()).toBe(atStart);
  await app.press('Pause');
  expect(firstNote()).toEqual([61, 52]);
  await app.press('Stop');
  expect(firstNote()).toEqual([61, 48]);
});

test('a drill that stands in for an unsuited one has its own notes a beat, and a tap chooses it', async () => {
  const unsuited = { drillType: 'nps3', drillNotesPerBeat: 1 };
  for (const [tapped, drillNotesPerBeat] of [
    ['Sequence of 3', null],
    ['1', 1],
  ]) {
    const app = await open(unsuited);
    expect([isChosen(app, 'Sequence of 3'), isChosen(app, '3')]).toEqual([true, true]);
    await app.press(tapped);
    expect(app.storage.json('settings')).toMatchObject({ drillType: 'sequence3', drillNotesPerBeat });
  }
});

test('the warm-up’s octaves are named by the frets that it plays, and the next position keeps the octave', async () => {
  const app = await open({ drillType: 'chromatic' });
  await app.press('Box 4');
  expect(isChosen(app, 'Frets 1–4')).toBe(true);
  await app.press('Frets 12–15', 'Box 1');
  expect(isChosen(app, 'Frets 17–20')).toBe(true);
});

test('when a failed read recovers under it, it stops and follows the stored tuning and position', async () => {
  const storage = createMemoryStorage({
    settings: {
      instrumentId: 'bass',
      keyName: 'A',
      scaleId: 'minor-pentatonic',
      positionSystem: 'penta',
      positionIndex: 2,
    },
  });
  const recover = storage.keepFailing('read settings');
  const app = await launch({}, storage);
  await app.press('Drills', /^Position: /, 'CAGED 4 (E)', 'Start');
  recover();
  await app.moveTo('active');
  await app.press('Start');
  await app.wait(3.4);
  expect(app.notesHeard()).toEqual([36, 38]);
});

test('it swings with the metronome at two or four notes a beat, and says so', async () => {
  const app = await open({ clicksPerBeat: 2, swing: 60 });
  await app.press('3');
  expect(app.queryByText(/Swing/)).toBeNull();
  await app.press('2');
  expect(app.getByText('Swing 60%')).toBeTruthy();
  await app.press('Start');
  await app.wait(2.4);
  expect(app.engine.heard().at(-1).when).toBeCloseTo(2.35);
});

describe('with a ramp, paused', () => {
  /** The first pass ends at 4 s. With five beats a bar it ends at 5 s, and its notes at 4.25 s. */
  async function pausedAt(seconds, settings = {}) {
    const app = await open({
      drillBpm: 240,
      drillSpeedsUp: true,
      drillStep: 20,
      drillTarget: 300,
      ...settings,
    });
    await app.press('Start');
    await app.wait(seconds);
    await app.press('Pause');
    return { ...app, tempo: () => app.getByLabelText('Tempo').props.value };
  }

  test('a typed tempo outlasts a change of position', async () => {
    const app = await pausedAt(5);
    await app.enter('Tempo', '100');
    expect([app.tempo(), app.queryAllByLabelText('Resume').length]).toEqual(['100', 1]);
    await app.press(/^Position: /, 'Box 2');
    expect(app.tempo()).toBe('100');
  });

  test('so does one that is still being typed', async () => {
    const app = await pausedAt(5);
    await app.run(() => app.fireEvent.changeText(app.getByLabelText('Tempo'), '100'));
    await app.press(/^Position: /, 'Box 2');
    expect([app.tempo(), app.storage.json('settings').drillBpm]).toEqual(['100', 100]);
  });

  test('after a pass’s last note, it lights the first note and resumes with the next pass', async () => {
    const app = await pausedAt(4.6, { beatsPerBar: 5 });
    expect([app.isLit({ string: 6, fret: 5 }), app.tempo()]).toEqual([true, '260']);
    await app.press('Resume');
    await app.wait(1);
    expect([clickTempos(app).at(-1), app.queryAllByText(/Pass 2/).length]).toEqual([260, 1]);
  });

  test('switching the ramp off keeps the tempo reached', async () => {
    const app = await pausedAt(5);
    await app.press(/^Tempo ramp/);
    await app.flip('Use the ramp');
    await app.press('Stop');
    expect([app.tempo(), app.storage.json('settings').drillBpm]).toEqual(['260', 260]);
  });
});

test('in the chromatic warm-up, a tap names a note as its dot does', async () => {
  const app = await launch({ settings: { drillType: 'chromatic' } });
  await app.press('Drills', /^String 5, fret 1,/);
  expect([app.markers().includes('5:1 B♭'), app.queryAllByText('B♭2').length]).toEqual([true, 1]);
});
