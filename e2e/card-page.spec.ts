import { expect, test } from '@playwright/test';
import { makeCard } from '../core/src/game/card';
import { detailsAt } from '../core/src/game/card-details';
import { cardHtml } from '../core/src/game/card-html';

const NAMES = [
  'José Ñúñez',
  'Maximiliana Wolfeschlegel-Montgomery III',
  '<b>Bo</b> & <img src=x>',
  'Nguyễn Thị Ánh',
  'Zoë O’Brien',
  'W'.repeat(40),
  'Sam Lee',
];

for (const [batters, substitutes] of [
  [9, 0],
  [9, 4],
  [20, 7],
  [20, 40],
  [8, 52],
]) {
  test(`a card of ${batters} batters and ${substitutes} substitutes is one page, with every name in its box`, async ({
    page,
  }, info) => {
    const roster = Array.from({ length: batters + substitutes }, (_, index) => ({
      id: `p${index}`,
      name: NAMES[index % NAMES.length],
      number: String(index * 7),
    }));
    const present = roster.map(({ id }) => id);
    const now = Date.UTC(2027, 3, 10, 18);
    const details = { ...detailsAt(now), opponent: NAMES[1], positions: { p0: 'SS', p1: 'C' } };
    const teamName = 'Saint-Rémi Thunderbirds 12U Gold Select';
    await page.setContent(
      cardHtml(makeCard({ teamName, order: present.slice(0, batters), roster, present, details, now })),
    );

    await expect(page.getByText(NAMES[2]).first()).toBeVisible();
    const overflowing = await page
      .locator('section, h1, .field, .row, .name')
      .evaluateAll((boxes) =>
        boxes
          .filter((box) => box.scrollHeight > box.clientHeight + 1 || box.scrollWidth > box.clientWidth + 1)
          .map((box) => box.textContent),
      );
    expect(overflowing).toEqual([]);
    for (const format of ['Letter', 'A4']) {
      const pdf = await page.pdf({ format, path: info.outputPath(`${format}.pdf`) });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    }
  });
}
