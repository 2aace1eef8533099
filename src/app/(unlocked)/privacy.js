import { DeleteAccountSheet } from '../../components/auth/DeleteAccountSheet';
import {
  Column,
  Header,
  Illustration,
  Intro,
  ListGroup,
  ListRow,
  Screen,
  Section,
} from '../../components/ui';
import { useSheet } from '../../hooks/useSheet';

const SECTIONS = [
  {
    title: "What we can't see",
    rows: [
      {
        icon: 'lock',
        label: 'Your cards, notes and images',
        description: 'They are encrypted before they leave your phone.',
      },
      {
        icon: 'layers',
        label: 'Your decks',
        description: 'Names, descriptions and icons are encrypted too.',
      },
      { icon: 'key', label: 'Your passwords', description: 'Neither one is ever sent to us.' },
    ],
  },
  {
    title: 'What we can see',
    rows: [
      {
        icon: 'mail',
        label: 'Your email address',
        description: 'Used only for signing in and password resets.',
      },
      {
        icon: 'calendar',
        label: 'Your schedule and settings',
        description:
          'How many cards you have, roughly how big they are, and when you edited and rated them. The sizes can reveal which library deck you imported.',
      },
      {
        icon: 'wifi',
        label: 'Your requests',
        description:
          "Your IP address and what you look at in the library reach our server. It doesn't log them.",
      },
      {
        icon: 'zap',
        label: 'AI topics and drafts',
        description:
          "If you use AI, they pass unencrypted through our server and the AI service. We don't store them.",
      },
    ],
  },
];

export default function PrivacyScreen() {
  const deleteSheet = useSheet();
  return (
    <Screen header={<Header title="Privacy" />}>
      <Column gap="sm">
        <Illustration icon="eye-off" />
        <Intro
          title={'No ads, no tracking,\nno data mining'}
          message="Hushcards has no analytics and talks to no server but its own."
          isCentered
        />
      </Column>
      {SECTIONS.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {rows.map((row) => (
              <ListRow key={row.label} {...row} />
            ))}
          </ListGroup>
        </Section>
      ))}
      <Section title="Delete everything">
        <ListGroup>
          <ListRow
            icon="trash-2"
            label="Delete account"
            description="Erases all of your data from our server and this phone."
            isDestructive
            onPress={deleteSheet.open}
          />
        </ListGroup>
      </Section>
      <DeleteAccountSheet sheet={deleteSheet} />
    </Screen>
  );
}
