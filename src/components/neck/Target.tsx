import { Pressable } from 'react-native';

export interface TargetProps {
  label: string;
  box: { left: number; top: number; width: number; height: number };
  selected?: boolean;
  onPress: () => void;
}

/** An invisible button over part of the neck's picture. */
export const Target = ({ label, box, selected, onPress }: TargetProps) => (
  <Pressable
    role="button"
    aria-label={label}
    aria-selected={selected}
    style={{ position: 'absolute', ...box }}
    onPress={onPress}
  />
);
