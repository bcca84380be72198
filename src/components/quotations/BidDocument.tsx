import { getQuotationDocument } from '@quoin/contract/endpoints/quotations';
import { documentTypeOf } from '@quoin/contract/quotations';
import { useOnline } from '@/services/useServices';
import { Button } from '../Button';
import { useShareWithRetry } from '../sync/useShareWithRetry';

export function BidDocument({ id, name }: { id: string; name: string }) {
  const online = useOnline();
  const { share, isSharing } = useShareWithRetry('Could not open the document');
  const type = documentTypeOf(name);
  if (!type) return null;
  const title = name.replace(/\.\w+$/, '');
  return (
    <Button
      variant="quiet"
      icon="document-attach-outline"
      label="Supplier’s document"
      spokenLabel={`Supplier’s document, ${name}`}
      busy={isSharing}
      disabledReason={online ? undefined : 'The document needs a connection.'}
      onPress={() =>
        share({ endpoint: getQuotationDocument, call: { params: { id } }, type, title })
      }
    />
  );
}
