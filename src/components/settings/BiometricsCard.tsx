import { useEffect, useState } from 'react';
import { useSession } from '@/auth/useSession';
import { useDevice } from '@/services/useServices';
import { useBiometricsSwitch } from '../auth/useBiometricsSwitch';
import { Card } from '../Card';
import { ToggleRow } from '../ToggleRow';

export function BiometricsCard() {
  const { biometrics, network } = useDevice();
  const isEnabled = useSession((session) => session.biometricsEnabled);
  const switchBiometrics = useBiometricsSwitch();
  const [isAvailable, setAvailable] = useState(true);

  // The user may leave for the phone's settings, enrol a finger and come back.
  useEffect(() => {
    const check = () => void biometrics.isAvailable().then(setAvailable);
    check();
    return network.onForeground(check);
  }, [biometrics, network]);

  return (
    <Card>
      <ToggleRow
        icon="finger-print"
        title="Biometric unlock"
        subtitle={
          isAvailable
            ? 'Ask for your face or fingerprint when Quoin starts'
            : 'First set up a face or fingerprint in the phone’s settings'
        }
        value={isEnabled}
        disabled={!isAvailable && !isEnabled}
        onChange={switchBiometrics}
      />
    </Card>
  );
}
