import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Routes } from '@/constants/routes';

/** The navigator, with this app's routes. */
export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
