import type { Listed } from '@/calculations/listing';
import { Text } from '@/components/Text';
import { engineText } from './wording';

/** A calculation's title, and its size unless a waiting edit may have changed that. */
export function MemberName({ calculation: { title, member, edits } }: { calculation: Listed }) {
  return (
    <>
      <Text variant="strong">{title}</Text>
      {member && edits.length === 0 ? (
        <Text variant="caption" tone="text">
          {engineText(member)}
        </Text>
      ) : null}
    </>
  );
}
