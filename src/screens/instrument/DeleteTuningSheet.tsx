import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Tuning } from '@/data/tunings';
import { resolveTuning } from '@/lib/tunings';
import { usePresets } from '@/stores/presetStore';
import { deleteTuning } from '@/stores/tuningStore';

const MAX_NAMED = 10;

/** Asks first, naming the presets that will go back to the default tuning. */
export function DeleteTuningSheet({ tuning, onClose }: { tuning: Tuning; onClose: () => void }) {
  const users = usePresets(({ items }) => items).filter(({ tuningId }) => tuningId === tuning.id);
  const named = users
    .slice(0, MAX_NAMED)
    .map(({ name }) => `“${name}”`)
    .join(', ');
  const more = users.length > MAX_NAMED ? ` and ${users.length - MAX_NAMED} more` : '';
  const fallback = resolveTuning({ instrumentId: tuning.instrumentId, tuningId: tuning.id }, []);
  return (
    <ConfirmSheet
      title={`Delete “${tuning.name}”?`}
      message={
        users.length === 0
          ? 'No preset uses this tuning.'
          : `${users.length === 1 ? 'The preset' : 'The presets'} ${named}${more} will go back to ${fallback.name}.`
      }
      confirmLabel="Delete"
      onConfirm={() => void deleteTuning(tuning)}
      onClose={onClose}
    />
  );
}
