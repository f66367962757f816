import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Tuning } from '@/data/tunings';
import { useRecords } from '@/hooks/useRecords';
import { resolveTuning } from '@/lib/tunings';
import { presetRecords } from '@/stores/presetStore';
import { deleteTuning } from '@/stores/tuningStore';

const MAX_NAMED = 10;

function whatHappensTo(presetNames: string[], fallback: string): string {
  const { length } = presetNames;
  if (length === 0) return 'No preset uses this tuning.';
  const named = presetNames.slice(0, MAX_NAMED).map((name) => `“${name}”`);
  const more = length > MAX_NAMED ? ` and ${length - MAX_NAMED} more` : '';
  return `${length === 1 ? 'The preset' : 'The presets'} ${named.join(', ')}${more} will go back to ${fallback}.`;
}

/** Asks first, naming the presets that will go back to the default tuning. */
export function DeleteTuningSheet({ tuning, onClose }: { tuning: Tuning; onClose: () => void }) {
  const { items, status } = useRecords(presetRecords);
  const presetNames = items.filter(({ tuningId }) => tuningId === tuning.id).map(({ name }) => name);
  const fallback = resolveTuning({ instrumentId: tuning.instrumentId, tuningId: tuning.id }, []).name;
  return (
    <ConfirmSheet
      title={`Delete “${tuning.name}”?`}
      message={
        status === 'read'
          ? whatHappensTo(presetNames, fallback)
          : `Your presets couldn’t be read. Any that use this tuning will go back to ${fallback}.`
      }
      confirmLabel="Delete"
      onConfirm={() => void deleteTuning(tuning)}
      onClose={onClose}
    />
  );
}
