import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useSession } from '@/auth/useSession';
import { SessionGate } from '@/components/auth/SessionGate';
import { WaitingPhotosPrompt } from '@/components/photos/WaitingPhotosPrompt';
import { Layers } from '@/components/shell/Layers';
import { Screens } from '@/components/shell/Screens';
import { FONT_FILES } from '@/theme/fontFiles';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

export default function RootLayout() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const hasStarted = useSession(({ status }) => status !== 'starting');
  const isReady = hasStarted && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Layers>
      <SessionGate>
        <Screens />
        <WaitingPhotosPrompt />
      </SessionGate>
    </Layers>
  );
}
