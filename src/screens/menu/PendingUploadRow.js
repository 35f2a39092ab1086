import {useTranslation} from 'react-i18next';
import {IconTile, ListRow} from '../../components';

const ENTITY_ICONS = {
  order: 'orders',
  customer: 'customers',
  mirrorEmail: 'email',
};

export function PendingUploadRow({upload, children}) {
  const {t} = useTranslation('sync');
  const kind = upload.op === 'delete' ? 'deletedDraft' : upload.entity;

  return (
    <ListRow
      accessible
      leading={
        <IconTile
          icon={ENTITY_ICONS[upload.entity]}
          tone={upload.state === 'exhausted' ? 'error' : 'warning'}
        />
      }
      title={[t(`uploadKind.${kind}`), upload.label]
        .filter(Boolean)
        .join(' · ')}
    >
      {children}
    </ListRow>
  );
}
