import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemeContext, usePalette } from '../../theme/ThemeContext';
import { StackHeader } from '../../ui/StackHeader';
import { usePlatePalette } from './usePlatePalette';

interface SpeciesStackHeaderProps {
  name: string;
  isPlateVisible: boolean;
}

/** Continues the plate's background until the plate scrolls out of view, then shows the name. */
export function SpeciesStackHeader({ name, isPlateVisible }: SpeciesStackHeaderProps): ReactElement {
  const palette = usePalette();
  const platePalette = usePlatePalette();
  return (
    <View style={isPlateVisible && { backgroundColor: palette.plateGradient[0] }}>
      <ThemeContext value={isPlateVisible ? platePalette : palette}>
        <StackHeader title={isPlateVisible ? undefined : name} />
      </ThemeContext>
    </View>
  );
}
