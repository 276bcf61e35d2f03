import { computeExpectedManifestHash } from '../storageInvariants';

// The spec's state and credit rules on plain objects. It shares no code with the app.

const PRODUCT_CREDITS = { pack1: 1, pack3: 3, lifetime: 0 };

function createSet(stageKind) {
  return { stageKind, photos: [], replacedPhotos: [], manifestHash: null, timestampStatus: null };
}

/** `events` hold the set that they belong to, as an emptied set takes its event with it. */
export class RentalModel {
  sets = { pickup: [createSet('pickup')], return: [createSet('return')] };
  statuses = { pickup: 'notStarted', return: 'notStarted' };
  events = [];

  constructor(id, unlockedBy) {
    this.id = id;
    this.unlockedBy = unlockedBy;
  }

  listSets() {
    return [...this.sets.pickup, ...this.sets.return];
  }

  listPhotos(listName = 'photos') {
    return this.listSets().flatMap((set) => set[listName]);
  }

  isStageBlocked(stageKind) {
    return stageKind === 'return' && this.statuses.pickup !== 'finished';
  }

  recordEvent(type, set = null) {
    this.events.push({ type, set });
  }

  openSet(stageKind) {
    if (this.statuses[stageKind] === 'notStarted') {
      this.statuses[stageKind] = 'inProgress';
      this.recordEvent(`${stageKind}Started`, this.sets[stageKind][0]);
    }
    const sets = this.sets[stageKind];
    if (sets.at(-1).manifestHash !== null) {
      sets.push(createSet(stageKind));
      this.recordEvent('addendumAdded', sets.at(-1));
    }
    return sets.at(-1);
  }

  fillSlot(photo) {
    const { set, slotKey } = photo;
    const displacedPhoto = set.photos.find((other) => other.slotKey === slotKey);
    if (displacedPhoto && slotKey !== 'damage') {
      set.photos = set.photos.filter((other) => other !== displacedPhoto);
      set.replacedPhotos.push(displacedPhoto);
    }
    set.photos.push(photo);
  }

  addPhoto(stageKind, fields, source) {
    this.fillSlot({ ...fields, set: this.openSet(stageKind), isDeleted: false });
    if (source === 'imported') {
      this.recordEvent('imported');
    }
  }

  undoReplacement(photo) {
    photo.set.replacedPhotos = photo.set.replacedPhotos.filter((other) => other !== photo);
    this.fillSlot(photo);
  }

  deletePhoto(photo) {
    const { set } = photo;
    if (set.manifestHash !== null) {
      photo.isDeleted = true;
      this.recordEvent('photoDeleted');
      return;
    }
    set.photos = set.photos.filter((other) => other !== photo);
    const sets = this.sets[set.stageKind];
    if (set.photos.length === 0 && sets.length > 1) {
      sets.pop();
      this.events = this.events.filter((event) => event.set !== set);
    } else if (set.photos.length === 0 && set.replacedPhotos.length === 0) {
      this.statuses[set.stageKind] = 'notStarted';
      this.events = this.events.filter((event) => event.set !== set);
    }
  }

  finishSet(set, isTimestampRequested) {
    set.manifestHash = computeExpectedManifestHash(set.photos);
    set.replacedPhotos = [];
    set.timestampStatus = isTimestampRequested ? 'pending' : 'skipped';
    if (this.statuses[set.stageKind] !== 'finished') {
      this.statuses[set.stageKind] = 'finished';
      this.recordEvent(`${set.stageKind}Finished`);
    }
  }

  settleTimestamp(set, authority) {
    set.timestampStatus = { grant: 'granted', refuse: 'failed', silent: 'pending' }[authority];
    if (authority === 'grant') {
      this.recordEvent('timestamped');
    }
  }

  unlock(unlockedBy) {
    this.unlockedBy = unlockedBy;
    this.recordEvent('unlocked');
  }
}

export class AppModel {
  rentals: RentalModel[] = [];
  packCredits = 0;
  lifetime = false;
  /** Paid for, but awaiting approval. */
  pendingProductIds = [];

  addRental(id) {
    this.rentals.push(new RentalModel(id, this.lifetime ? 'lifetime' : null));
  }

  deliverProduct(productId) {
    this.packCredits += PRODUCT_CREDITS[productId];
    if (productId === 'lifetime') {
      this.lifetime = true;
      this.rentals
        .filter(({ unlockedBy }) => !unlockedBy)
        .forEach((rental) => rental.unlock('lifetime'));
    }
  }

  /** At launch, each pending timestamp is sent again. */
  retryTimestamps({ isOnline, authority }) {
    for (const rental of isOnline ? this.rentals : []) {
      const pendingSets = rental.listSets().filter((set) => set.timestampStatus === 'pending');
      pendingSets.forEach((set) => rental.settleTimestamp(set, authority));
    }
  }
}
