import { useFocusEffect } from '@react-navigation/native';

import { stopNotes } from '@/stores/playerStore';

const onFocus = () => stopNotes;

/** Stops this screen's notes when the user leaves it. */
export const useQuietOnLeave = () => useFocusEffect(onFocus);
