import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { Contact } from '../../lib/emergency/contact';
import { formatPhoneNumber } from '../../lib/emergency/phoneNumber';
import type { Tone } from '../../theme/palettes';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { CallTouchable } from './CallTouchable';

interface ContactListProps {
  contacts: readonly Contact[];
  tone?: Tone;
}

export function ContactList({ contacts, tone }: ContactListProps): ReactElement {
  const { t, language } = useI18n();
  return (
    <ListCard>
      {contacts.map(({ id, label, phone, region }) => (
        <CallTouchable
          key={id}
          phone={phone}
          aria-label={t('emergency.callContact', { name: label[language], phone: formatPhoneNumber(phone) })}
        >
          <ListRow
            title={label[language]}
            subtitle={`${region[language]} · ${formatPhoneNumber(phone)}`}
            trailing={<IconTile icon="phone" tone={tone} />}
          />
        </CallTouchable>
      ))}
    </ListCard>
  );
}
