import type { GameSetup } from '@lineup/core/game/setup';
import type { Player } from '@lineup/core/team/player';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/ui/button';
import { Checkable } from '@/ui/checkable';
import { Segments } from '@/ui/choice';
import { Icon } from '@/ui/icon';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { playerLine } from './player-line';

interface BatterPickerProps {
  players: readonly Player[];
  setup: GameSetup;
  onChange: (setup: GameSetup) => void;
}

/** Who bats, and who is locked to a slot. */
export const BatterPicker = memo(function BatterPicker({
  players,
  setup,
  onChange,
}: BatterPickerProps): ReactElement {
  const [locking, setLocking] = useState<Player>();
  const slotOf = ({ id }: Player): number | undefined =>
    setup.locks.find((lock) => lock.playerId === id)?.slot;
  const locksWithout = ({ id }: Player) => setup.locks.filter((lock) => lock.playerId !== id);

  function toggle(player: Player): void {
    const others = setup.selected.filter((id) => id !== player.id);
    const selected = others.length < setup.selected.length ? others : [...others, player.id];
    onChange({ ...setup, selected, locks: locksWithout(player) });
  }

  function lock(player: Player, slot: number | null): void {
    const kept = locksWithout(player).filter((each) => each.slot !== slot);
    onChange({ ...setup, locks: slot === null ? kept : [...kept, { slot, playerId: player.id }] });
    setLocking(undefined);
  }

  return (
    <Section title="Who bats" aside={<Text variant="overline">{`${setup.selected.length} selected`}</Text>}>
      {players
        .filter(({ available }) => available)
        .map((player) => {
          const checked = setup.selected.includes(player.id);
          const slot = slotOf(player);
          return (
            <View key={player.id} className="flex-row items-center border-b border-rule">
              <Checkable
                role="checkbox"
                checked={checked}
                onPress={() => toggle(player)}
                className="min-h-14 flex-1 flex-row items-center gap-3 py-2 active:bg-surface"
              >
                <Icon glyph={checked ? SquareCheck : Square} tone={checked ? 'primary' : 'muted'} size={26} />
                <View className="flex-1">
                  <Text variant="name" tone={checked ? 'ink' : 'muted'}>
                    {player.name}
                  </Text>
                  <Text variant="caption" tone="muted">
                    {playerLine(player)}
                  </Text>
                </View>
              </Checkable>
              {slot === undefined ? (
                <IconButton
                  label={`Lock ${player.name} to a slot`}
                  icon={LockOpen}
                  tone="muted"
                  disabled={!checked}
                  onPress={() => setLocking(player)}
                />
              ) : (
                <Button
                  kind="quiet"
                  icon={Lock}
                  label={`Slot ${slot}`}
                  spokenLabel={`Slot ${slot}, locked for ${player.name}`}
                  onPress={() => setLocking(player)}
                />
              )}
            </View>
          );
        })}
      {locking && (
        <Sheet title={`Lock ${locking.name}`} onClose={() => setLocking(undefined)}>
          <Text tone="muted">Choose a slot. Anyone already locked there is freed.</Text>
          <Segments
            label="Slot"
            options={Array.from({ length: setup.size }, (_, at) => ({
              value: at + 1,
              label: String(at + 1),
            }))}
            value={slotOf(locking)}
            onChange={(slot) => lock(locking, slot)}
          />
          <Button label="Bat anywhere" icon={LockOpen} onPress={() => lock(locking, null)} />
        </Sheet>
      )}
    </Section>
  );
});
