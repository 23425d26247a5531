import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { App } from '@/App';
import { createPreviewAdapters } from './createPreviewAdapters';

// The native projects bundle these fonts; a page has to load them.
const FONT_FILES = {
  'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
  'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
  'RobotoSlab-Black': require('../../assets/fonts/RobotoSlab-Black.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

export function PhoneApp() {
  const [areFontsLoaded] = useFonts(FONT_FILES);
  const [adapters, setAdapters] = useState(null);

  useEffect(() => {
    createPreviewAdapters().then(setAdapters);
  }, []);

  return areFontsLoaded && adapters ? <App adapters={adapters} /> : null;
}
