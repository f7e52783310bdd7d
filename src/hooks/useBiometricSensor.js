import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../context/ServicesContext';
import { selectAppState } from '../store/lock/lockSlice';

const SENSORS = {
  faceId: { title: 'Face ID', name: 'Face ID', icon: ScanFace },
  touchId: { title: 'Touch ID', name: 'Touch ID', icon: FingerprintPattern },
  biometrics: { title: 'Biometric unlock', name: 'biometric unlock', icon: FingerprintPattern },
};

/** Returns `{title, name, icon, isMissing}`, checked again on a return from the phone's settings. */
export function useBiometricSensor() {
  const { biometrics } = useServices();
  const appState = useSelector(selectAppState);
  const [sensorType, setSensorType] = useState('biometrics');

  useEffect(() => {
    biometrics.getSensorType().then(setSensorType, () => setSensorType(null));
  }, [biometrics, appState]);

  return { ...SENSORS[sensorType ?? 'biometrics'], isMissing: sensorType === null };
}
