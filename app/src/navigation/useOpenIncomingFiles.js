import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../data/ServicesContext.js';

/** A file opened from mail, a browser or a file manager goes to the import preview. */
export function useOpenIncomingFiles() {
  const navigation = useNavigation();
  const { links } = useServices().device;

  useEffect(() => {
    const openPreview = uri => navigation.push('Import', { uri });
    links.launchFile().then(uri => uri && openPreview(uri));
    return links.watchFiles(openPreview);
  }, [links, navigation]);
}
