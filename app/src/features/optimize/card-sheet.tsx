import { cardText, makeCard, type Card } from '@lineup/core/game/card';
import { detailsAt } from '@lineup/core/game/card-details';
import { cardHtml } from '@lineup/core/game/card-html';
import { NAME_LENGTH } from '@lineup/core/team/fields';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import type { TeamProps } from '@/data/teams';
import { printPage, sharePdf } from '@/platform/print';
import { shareText } from '@/platform/share';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

interface CardSheetProps extends TeamProps {
  order: readonly string[];
  /** Those of them who do not bat are listed as substitutes. */
  present: readonly string[];
  onClose: () => void;
}

export function CardSheet({ team, players, order, present, onClose }: CardSheetProps): ReactElement {
  const [opponent, setOpponent] = useState('');
  const [outcome, setOutcome] = useState<unknown>();

  async function send(deliver: (card: Card) => Promise<unknown> | undefined): Promise<void> {
    const now = new Date().getTime();
    const card = makeCard({
      teamName: team.name,
      order,
      roster: players,
      present,
      details: { ...detailsAt(now), opponent },
      now,
    });
    setOutcome(card ? await deliver(card)?.catch(() => 'failed') : 'failed');
  }

  return (
    <Sheet title="Lineup card" onClose={onClose}>
      <Text tone="muted">
        One page, with a copy for the umpire and one for the dugout. It shows no stats.
      </Text>
      <TextField
        label="Opponent (optional)"
        value={opponent}
        onChangeText={setOpponent}
        maxLength={NAME_LENGTH}
      />
      {outcome === 'copied' && <Notice kind="good" message="Copied. Paste it into your team chat." />}
      {outcome === 'failed' && <Notice kind="error" message="The card could not be sent. Try again." />}
      <Button
        kind="primary"
        label="Print"
        icon={Printer}
        onPress={() => send((card) => printPage(cardHtml(card)))}
      />
      {sharePdf && <Button label="Save as PDF" onPress={() => send((card) => sharePdf?.(cardHtml(card)))} />}
      <Button label="Share as text" icon={Share} onPress={() => send((card) => shareText(cardText(card)))} />
    </Sheet>
  );
}
