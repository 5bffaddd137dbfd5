import { recognitionOf } from '@test/fakes/ports/recognizer';
import { many, openWorld } from '@test/support/world';

const payment = (reference, name = 'Anna Miller') =>
  `Payment sent\nYou paid ${name} $9.50\nReference ${reference}\nTransfers are instant and free`;
const PAYMENT = payment(777001);

/** A scene of a text, perhaps resized, with further lines, a barcode or a visual hash. */
function drawn(text, { scale = 1, more = [], barcode, visualHash = null } = {}) {
  const { width, height, lines } = recognitionOf(text);
  const scaled = (box) =>
    Object.fromEntries(Object.entries(box).map(([side, length]) => [side, length * scale]));
  const moved = [...lines, ...more].map((line) => ({ ...line, frame: scaled(line.frame) }));
  const barcodes = barcode ? [{ value: barcode, frame: null }] : [];
  return async () => ({ ...scaled({ width, height }), lines: moved, barcodes, visualHash });
}
const resized = (text, scale = 0.5) => drawn(text, { scale });
const lineAt = (y, text) => ({ text, frame: { x: 40, y, width: 20 * text.length, height: 40 } });

/** `scenes` are what the recogniser reads, and `truths` what some of the pictures show instead. */
async function open(scenes, truths = {}, options = {}) {
  const world = await openWorld(scenes, { premium: true, ...options });
  world.ports.photos.truths = new Map(Object.entries(truths));
  const groups = async () =>
    (await world.app.cleanup.duplicates()).map(({ best, others }) =>
      [best, ...others].map(({ picture }) => picture.id),
    );
  return { world, groups, pixels: jest.spyOn(world.ports.photos, 'greyPixels') };
}
const groupsOf = async (scenes, truths) => (await open(scenes, truths)).groups();

describe('pixels decide', () => {
  test('a resized copy is found though its name was misread', async () => {
    const scenes = { large: PAYMENT, small: resized(payment(777001, 'Anne Miler')) };
    expect(await groupsOf(scenes, { small: resized(PAYMENT) })).toEqual([['large', 'small']]);
  });

  test.each([1, 0.5])(
    'two documents that were read alike stay apart at a scale of %d',
    async (scale) => {
      const truths = { other: resized(payment(777001, 'Anne Miller'), scale) };
      expect(await groupsOf({ one: PAYMENT, other: resized(PAYMENT, scale) }, truths)).toEqual([]);
    },
  );

  // At half size, the first band ends after 371 rows.
  test.each([738, 740, 742, 744, 2380])(
    'a dot that a shrunken whole hides is seen in row %d',
    async (y) => {
      const dot = { text: 'ÿ', frame: { x: 600, y, width: 2, height: 2 } };
      const truths = { small: drawn(PAYMENT, { more: [dot] }) };
      expect(await groupsOf({ large: PAYMENT, small: resized(PAYMENT) }, truths)).toEqual([]);
    },
  );

  test('a pair is no duplicate while its pixels cannot be had', async () => {
    const { groups, pixels } = await open({ first: PAYMENT, second: PAYMENT });
    pixels.mockResolvedValue(null);
    expect(await groups()).toEqual([]);
    pixels.mockRestore();
    expect(await groups()).toEqual([['second', 'first']]);
  });

  test('text that came out blank, as white on a transparent ground does, proves nothing', async () => {
    const { groups, pixels } = await open({
      anna: PAYMENT,
      anne: resized(payment(777001, 'Anne')),
    });
    pixels.mockImplementation(async (_, { region }) =>
      new Uint8Array(region.width * region.height).fill(255),
    );
    expect(await groups()).toEqual([]);
  });

  test('equal files are copies without their pixels', async () => {
    const { groups, pixels } = await open(
      { 'a.png': PAYMENT, 'b.png': PAYMENT },
      {},
      { inFolder: true },
    );
    expect((await groups()).flat().sort()).toEqual(['a.png', 'b.png']);
    expect(pixels).not.toHaveBeenCalled();
  });

  test('a verdict is remembered until a picture changes', async () => {
    const { world, groups, pixels } = await open({ first: PAYMENT, second: PAYMENT });
    await groups();
    expect(await groups()).toHaveLength(1);
    expect(pixels).toHaveBeenCalledTimes(2);

    const asset = world.ports.photos.assets.get('second');
    world.ports.put('second', PAYMENT, { ...asset, modifiedAt: asset.modifiedAt + 5000 });
    world.ports.photos.truths.set('second', `${PAYMENT}\nA scribble`);
    await world.sync();
    expect(await groups()).toEqual([]);
  });

  test('a copy that passes for either of two documents does not bring them together', async () => {
    const [one, other] = ['A1', 'A2'].map((barcode) => drawn(PAYMENT, { barcode }));
    const groups = await groupsOf({ one, other, blurred: resized(PAYMENT) });
    expect(groups.map((group) => group.length)).toEqual([2]);
  });

  test.each([
    ['Anna Miller', 10, 1],
    ['Anna Miller', 7, 0],
    ['김민수', 10, 0],
  ])(
    'a slightly darker copy that shows %s %d pixels high makes %d groups',
    async (name, height, count) => {
      const text = payment(777001, name);
      const { groups, pixels } = await open({ large: text, small: resized(text, height / 40) });
      pixels.mockImplementation(async ({ id }, { region }) =>
        new Uint8Array(region.width * region.height).fill(id === 'small' ? 194 : 200, 1),
      );
      expect(await groups()).toHaveLength(count);
    },
  );

  test.each([
    [10, 1],
    [7, 0],
  ])('a faint mark far from print %d pixels high makes %d groups', async (height, count) => {
    const { groups, pixels } = await open({ large: PAYMENT, small: resized(PAYMENT, height / 40) });
    pixels.mockImplementation(async ({ id }, { region }) =>
      new Uint8Array(region.width * region.height).fill(
        id === 'small' ? 192 : 200,
        -9 * region.width,
      ),
    );
    expect(await groups()).toHaveLength(count);
  });

  test('pixels do not excuse another reading of tiny print', async () => {
    expect(
      await groupsOf(
        { large: PAYMENT, tiny: resized(payment(777001, 'Anne Miller'), 0.125) },
        { tiny: PAYMENT },
      ),
    ).toEqual([]);
  });
});

describe('a screen that was captured again', () => {
  const post = (age) => `${age}\nThe library stays open late all through the winter`;

  test.each([
    ['Posted just now', 'Posted 12 minutes ago'],
    ['hace 9 min', 'hace una hora'],
    ['il y a 9 min', 'il y a 1 h'],
    ['vor 9 Min.', 'vor 10 Min.'],
    ['59 minuti fa', '1 ora fa'],
    ['há 9 minutos', 'há 10 minutos'],
    ['9分前', '1時間前'],
    ['刚刚', '10分钟前'],
    ['방금 전', '10분 전'],
  ])('is a copy when "%s" has become "%s"', async (one, other) => {
    expect(await groupsOf({ first: post(one), second: post(other) })).toEqual([
      ['second', 'first'],
    ]);
  });

  test.each([
    ['Leaves in 5 min', 'Leaves in 6 min'],
    ['Leaves at 10:15', 'Leaves at 10:45'],
    ['Paid 1 day ago', 'Paid 8 days ago'],
    ['Anna, 5 min ago', 'Anne, 6 min ago'],
  ])('is another at any size when "%s" has become "%s"', async (one, other) => {
    for (const scale of [1, 0.5])
      expect(await groupsOf({ first: post(one), second: resized(post(other), scale) })).toEqual([]);
  });

  test.each([
    ['jpg', 1],
    ['png', 0],
  ])('with a speck just under its age, as %s, makes %d groups', async (type, count) => {
    const { world, groups } = await open(
      {},
      {
        second: drawn(post('6 min ago'), {
          more: [{ text: 'ÿ', frame: { x: 40, y: 244, width: 4, height: 2 } }],
        }),
      },
    );
    world.ports.photos.affordablePixels = Infinity;
    world.ports.put('first', post('5 min ago'), { name: `first.${type}` });
    world.ports.put('second', post('6 min ago'), { name: `second.${type}` });
    await world.sync();
    expect(await groups()).toHaveLength(count);
  });

  test('is another when a name beside an unchanged age was misread', async () => {
    const scenes = { first: post('Anna, 5 min ago'), second: post('Anna, 5 min ago') };
    expect(await groupsOf(scenes, { second: post('Anne, 5 min ago') })).toEqual([]);
  });

  test.each([
    ['9:41', '10:07', 1],
    ['Deutsche Mobilfunkwerke 9:41', 'Deutsche Mobilfunkwerke 10:07', 1],
    ['Anna Miller', 'Anne Miller', 0],
  ])('with "%s" and then "%s" at the very top makes %d groups', async (one, other, count) => {
    for (const scale of [1, 0.5]) {
      const first = drawn(PAYMENT, { more: [lineAt(30, one)] });
      const second = drawn(PAYMENT, { more: [lineAt(30, other)], scale });
      expect(await groupsOf({ first, second })).toHaveLength(count);
    }
  });
});

describe('the work', () => {
  const picturesAsked = (pixels) => new Set(pixels.mock.calls.map(([{ id }]) => id));

  test('among hundreds of one template, only the copies are asked for their pixels', async () => {
    const { groups, pixels } = await open(
      {
        small: resized(`B ${PAYMENT}`, 0.8),
        twin: payment(777002),
        ...many(450, (n) => resized(payment(480000 + n), n % 2 ? 1 : 0.8)),
        large: PAYMENT,
        again: payment(777002),
      },
      { small: PAYMENT },
    );
    expect(await groups()).toEqual([
      ['again', 'twin'],
      ['large', 'small'],
    ]);
    expect(picturesAsked(pixels).size).toBe(4);
  });

  test('a number far down a long template is enough to pair each copy', async () => {
    const terms = 'These terms hold for every payment\n'.repeat(5);
    const page = (n) => terms + payment(480000 + (n % 20));
    const scenes = many(40, (n) =>
      n < 20 ? resized(page(n), 0.25) : resized(`B ${page(n)}`, 0.2),
    );
    expect(await groupsOf(scenes, many(40, page))).toHaveLength(20);
  });

  test('no pixels are asked for when what is stored rules a pair out', async () => {
    const { groups, pixels } = await open({
      light: drawn(PAYMENT, { visualHash: 'f'.repeat(128) }),
      dark: drawn(PAYMENT, { visualHash: '1'.repeat(128) }),
      anne: payment(777001, 'Anne Miller'),
      cropped: async () => ({ ...recognitionOf(PAYMENT), height: 2000 }),
    });
    expect([await groups(), picturesAsked(pixels).size]).toEqual([[], 0]);
  });

  test('the likeliest pairs come first, and a long run of refusals ends the search', async () => {
    const letter = 'Dear Ms Okafor, your parcel waits at the harbour office until Friday noon';
    const { groups, pixels } = await open(
      {
        large: letter,
        small: resized(`B ${letter}`),
        ...many(400, (n) => (n % 2 ? payment(n - 1) : resized(payment(n, 'Tom Reed')))),
      },
      { small: letter },
    );
    expect(await groups()).toEqual([['large', 'small']]);
    expect(picturesAsked(pixels).size).toBeLessThan(150);
  });

  test('hundreds of copies make one group, with one comparison each', async () => {
    const { groups, pixels } = await open(many(250, () => PAYMENT));
    expect((await groups()).map((group) => group.length)).toEqual([250]);
    expect(pixels).toHaveBeenCalledTimes(2 * 249);
  });

  test('progress rises through the whole search', async () => {
    const { world } = await open(many(60, (n) => payment(480000 + (n % 30))));
    const shares = [];
    await world.app.cleanup.duplicates((done, total) => shares.push(done / total));
    expect(shares).toEqual([...shares].sort());
    expect(shares.at(-1)).toBeGreaterThan(0.8);
  });
});

test('a window is found though its copy has the shadow around it filled in', async () => {
  const framed = (rim) => `${rim.repeat(8)}${`${rim}eeeeee${rim}`.repeat(14)}${rim.repeat(8)}`;
  const scenes = {
    large: drawn(PAYMENT, { visualHash: framed('0') }),
    small: drawn(PAYMENT, { visualHash: framed('f'), scale: 0.5 }),
  };
  expect(await groupsOf(scenes)).toEqual([['large', 'small']]);
});

test('a resized photo without text is found by its look, and the larger one is kept', async () => {
  const hash = Array.from({ length: 127 }, (_, cell) => ((cell * cell) % 13).toString(16)).join('');
  const scenes = {
    large: drawn('', { visualHash: `${hash}4` }),
    small: drawn('', { visualHash: `${hash}5`, scale: 0.5 }),
  };
  expect(await groupsOf(scenes)).toEqual([['large', 'small']]);
});
