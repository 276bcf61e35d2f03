import { getChecklist } from '../../src/domain/captureChecklist';
import {
  findNextShot,
  findResumeShot,
  getLap,
  getStepAction,
  isAdvancedByPhoto,
  isLapShot,
} from '../../src/domain/captureLap';
import { createNewDamageShot, createSlotShot } from '../../src/domain/captureShots';
import { GUIDED_SLOT_KEYS } from '../../src/domain/slots';
import { createRentalFixture } from '../support/createRentalFixture';

const getSlotKeys = (shots) => shots.map(({ slotKey }) => slotKey);

describe('getLap', () => {
  test('pickup asks for the 22 guided shots, whatever else was photographed', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto({ zone: 'bonnet' });
    await fixture.takePhoto({ slotKey: 'extra_roof' });

    expect(getSlotKeys(getLap(await fixture.getCaptureScope()))).toEqual(GUIDED_SLOT_KEYS);
  });

  test('return asks for a pickup mark right after the clearest view of its zone', async () => {
    const fixture = await createRentalFixture();
    const { damageMarkId } = await fixture.takePhoto({ zone: 'sill_left' });
    await fixture.finishStage();

    const lap = getLap(await fixture.getCaptureScope('return'));

    expect(lap.slice(3, 6)).toMatchObject([
      { slotKey: 'exterior_left' },
      { slotKey: 'damage', zone: 'sill_left', damageMarkId },
      { slotKey: 'glass_left' },
    ]);
  });

  test('return ends with the optional shots taken at pickup, but not its paperwork', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto({ slotKey: 'extra_keys' });
    await fixture.takePhoto({ slotKey: 'paperwork_agreement' });
    await fixture.finishStage();

    const lap = getLap(await fixture.getCaptureScope('return'));

    expect(getSlotKeys(lap)).toEqual([...GUIDED_SLOT_KEYS, 'extra_keys']);
  });

  test('return does not ask for damage first marked at return', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto();
    await fixture.finishStage();
    await fixture.takePhoto({ stageKind: 'return', zone: 'roof' });

    expect(getLap(await fixture.getCaptureScope('return'))).toHaveLength(22);
  });
});

describe('findResumeShot', () => {
  test('a new stage starts at the front', async () => {
    const fixture = await createRentalFixture();

    expect(findResumeShot(await fixture.getCaptureScope()).slotKey).toBe('exterior_front');
  });

  test('resumes after the latest shot, not at the first gap', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto({ slotKey: 'exterior_rear' });

    expect(findResumeShot(await fixture.getCaptureScope()).slotKey).toBe('glass_rear');
  });

  test('a finished stage has no lap to resume', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto();
    await fixture.finishStage();

    expect(findResumeShot(await fixture.getCaptureScope())).toBeUndefined();
  });
});

describe('findNextShot', () => {
  const findNextSlotKey = (scope, slotKey) => findNextShot(scope, createSlotShot(slotKey))?.slotKey;

  test('passes over taken and skipped shots', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto({ slotKey: 'exterior_front_left' });
    await fixture.skipSlots(['wheel_front_left']);

    expect(findNextSlotKey(await fixture.getCaptureScope(), 'exterior_front')).toBe(
      'exterior_left',
    );
  });

  test('wraps around to a shot that was jumped over', async () => {
    const fixture = await createRentalFixture();

    expect(findNextSlotKey(await fixture.getCaptureScope(), 'energy_level')).toBe('exterior_front');
  });

  test('finds nothing after the only remaining shot', async () => {
    const fixture = await createRentalFixture();
    await fixture.skipSlots(GUIDED_SLOT_KEYS.slice(1));

    expect(findNextSlotKey(await fixture.getCaptureScope(), 'exterior_front')).toBeUndefined();
  });

  test('passes over a skipped pickup mark', async () => {
    const fixture = await createRentalFixture();
    const { damageMarkId } = await fixture.takePhoto({ zone: 'bonnet' });
    await fixture.finishStage();

    const scope = await fixture.getCaptureScope('return', [damageMarkId]);

    expect(findNextSlotKey(scope, 'exterior_front')).toBe('exterior_front_left');
  });

  test.each([
    ['electric', 'extra_charging_cable'],
    ['fuel', 'extra_sill_right'],
  ])('after the spare wheel, a %s car is asked for %s', async (powerType, expectedSlotKey) => {
    const fixture = await createRentalFixture({ fields: { powerType } });

    expect(findNextSlotKey(await fixture.getCaptureScope(), 'extra_spare_wheel')).toBe(
      expectedSlotKey,
    );
  });

  test('the last optional shot leads back to an unfinished lap', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto();

    expect(findNextSlotKey(await fixture.getCaptureScope(), 'extra_keys')).toBe(
      'exterior_front_left',
    );
  });
});

describe('isAdvancedByPhoto', () => {
  test.each([
    ['a guided shot', createSlotShot('odometer'), true],
    ['an optional shot', createSlotShot('extra_roof'), true],
    ['paperwork', createSlotShot('paperwork_agreement'), false],
    ['added damage', createNewDamageShot('roof'), false],
  ])('for %s', async (_name, shot, expected) => {
    const fixture = await createRentalFixture();

    expect(isAdvancedByPhoto(await fixture.getCaptureScope(), shot)).toBe(expected);
  });

  test('a second return photo of a pickup mark does not advance', async () => {
    const fixture = await createRentalFixture();
    const photo = await fixture.takePhoto({ zone: 'bonnet' });
    await fixture.finishStage();
    await fixture.takePhoto({ stageKind: 'return', damageMarkId: photo.damageMarkId });

    expect(isAdvancedByPhoto(await fixture.getCaptureScope('return'), photo)).toBe(false);
  });
});

describe('getStepAction', () => {
  const frontShot = createSlotShot('exterior_front');

  test('a taken shot offers Next, so that its photo is not marked as skipped', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto();

    expect(getStepAction(await fixture.getCaptureScope(), frontShot)).toBe('next');
  });

  test('a taken shot offers Finish when nothing remains', async () => {
    const fixture = await createRentalFixture();
    await fixture.takePhoto();
    await fixture.skipSlots(GUIDED_SLOT_KEYS.slice(1));

    expect(getStepAction(await fixture.getCaptureScope(), frontShot)).toBe('finish');
  });
});

describe('isLapShot', () => {
  test.each(['pickup', 'return'])(
    'at %s it accepts exactly the shots of the lap',
    async (stageKind) => {
      const fixture = await createRentalFixture();
      await fixture.takePhoto({ zone: 'bonnet' });
      await fixture.takePhoto({ slotKey: 'extra_keys' });
      await fixture.takePhoto({ slotKey: 'paperwork_agreement' });
      await fixture.finishStage();
      await fixture.takePhoto({ stageKind: 'return', zone: 'roof' });
      const scope = await fixture.getCaptureScope(stageKind);
      const checklistShots = getChecklist(scope).flatMap(({ shots }) => shots);

      const lapShots = [...checklistShots, createNewDamageShot('bonnet')].filter((shot) =>
        isLapShot(scope, shot),
      );

      expect(new Set(lapShots)).toEqual(new Set(getLap(scope)));
    },
  );
});
