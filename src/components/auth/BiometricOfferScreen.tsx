import { useSessionActions } from '@/auth/useSession';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { MessageScreen, PICTURE_SIZE } from '../MessageScreen';
import { useBiometricsSwitch } from './useBiometricsSwitch';

export function BiometricOfferScreen() {
  const session = useSessionActions();
  const switchBiometrics = useBiometricsSwitch();
  return (
    <MessageScreen
      picture={<IconTile icon="finger-print" size={PICTURE_SIZE} />}
      title="Keep your work private"
      message="Quoin can ask for your face or fingerprint each time it starts. That works with no signal, and you can change it in Settings."
    >
      <Button label="Enable biometric unlock" onPress={() => switchBiometrics(true)} />
      <Button variant="quiet" label="Not now" onPress={() => session.setBiometrics(false)} />
    </MessageScreen>
  );
}
