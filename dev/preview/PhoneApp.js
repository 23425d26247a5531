import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { createPreviewAdapters } from './createPreviewAdapters';

// The native projects bundle these fonts; a page has to load them.
const FONT_FILES = {
  'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
  'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
  'RobotoSlab-Black': require('../../assets/fonts/RobotoSlab-Black.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

/** Renders `RootComponent` with the ports of the simulated phone as its `adapters`. */
export function PhoneApp({ RootComponent }) {
  const [areFontsLoaded] = useFonts(FONT_FILES);
  const [adapters, setAdapters] = useState(null);

  useEffect(() => {
    createPreviewAdapters().then(setAdapters);
  }, []);

  return areFontsLoaded && adapters ? <RootComponent adapters={adapters} /> : null;
}
