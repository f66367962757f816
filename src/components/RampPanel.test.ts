import { launch } from '@test/app';
import { createMemoryStorage } from '@test/memoryStorage';

test.each([
  ['Metronome', 'metronomeBpm'],
  ['Drills', 'drillBpm'],
])(
  'in %s, switching the ramp on and off while settings are unread leaves the stored tempo',
  async (screen, field) => {
    const storage = createMemoryStorage({ settings: { [field]: 96 } });
    const recover = storage.keepFailing('read settings');
    const app = await launch({}, storage);
    await app.press(screen, 'Tempo ramp: Off');
    await app.flip('Use the ramp');
    await app.flip('Use the ramp');
    recover();
    await app.moveTo('active');
    expect([storage.json('settings')[field], app.getByLabelText('Tempo').props.value]).toEqual([96, '96']);
  },
);
