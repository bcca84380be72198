import { SPACE, useLargeText, useTextScale, type Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { useShortScreen } from './pageSize';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

const WORDS_WIDTH = 300;

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  const width = WORDS_WIDTH * useTextScale();
  const largeText = useLargeText();
  const paddingVertical = SPACE.lg + (useShortScreen() ? 0 : SPACE.xxl);
  return (
    <Column gap="lg" align="center" style={{ paddingVertical }}>
      {!largeText && <IconTile icon={icon} tone={tone} size={72} />}
      <Column gap="sm" style={{ width }}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="neutral" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

/** For a search that finds nothing. */
export function NoMatch({
  title,
  message = 'Check the spelling, or type less.',
}: Pick<EmptyStateProps, 'title' | 'message'>) {
  return <EmptyState icon="search-outline" title={title} message={message} />;
}
