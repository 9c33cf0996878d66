import { pick } from 'es-toolkit/object';
import pLimit from 'p-limit';
import {
  COLLECTIONS,
  DEFAULT_DATA,
  FALLBACK_DATA,
  formatCollectionLabels,
} from '../persistence/collections';
import { createCollectionStorage } from '../persistence/collectionStorage';
import { createSnapshotFiles } from './snapshotFiles';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save that change. Try again.';

/**
 * Keeps storage, the native snapshot and the store's state in agreement. Its
 * operations run one at a time, and a commit writes them in that order.
 */
export const createCommitQueue = ({
  services: { storage, telecom },
  get,
  set,
  showToast,
  getRegionCode,
}) => {
  const collectionStorage = createCollectionStorage(storage);
  const snapshotFiles = createSnapshotFiles(telecom, getRegionCode);
  const enqueue = pLimit(1);
  // Values that a failed rollback did not restore. The next write includes them.
  let pendingRollback = {};

  const hasPendingRollback = () => Object.keys(pendingRollback).length > 0;

  const writeStorage = async collections => {
    await collectionStorage.write({ ...pendingRollback, ...collections });
    pendingRollback = {};
  };

  const writeSnapshot = async (files, state) => {
    for (const file of files) {
      await file.write(state);
    }
  };

  const suspendScreening = async () => {
    set({ isSnapshotInvalid: true });
    // The banner for isSnapshotInvalid also covers a failure of this call.
    await telecom.deleteSnapshot().catch(() => {});
  };

  const rewriteSnapshot = async () => {
    try {
      if (hasPendingRollback()) {
        await writeStorage({});
      }
      await writeSnapshot(snapshotFiles, get());
      set({ isSnapshotInvalid: false });
    } catch {
      await suspendScreening();
    }
  };

  const rollBack = async (names, files) => {
    pendingRollback = pick(get(), names);
    try {
      await writeStorage({});
      // A failed write leaves its file unchanged, so the last needs no rollback.
      await writeSnapshot(files.slice(0, -1), get());
    } catch {
      await suspendScreening();
    }
  };

  const applyChanges = async changes => {
    const names = Object.keys(changes);
    const { unreadableNames, isSnapshotInvalid } = get();
    const update = {
      ...changes,
      unreadableNames: unreadableNames.some(name => names.includes(name))
        ? unreadableNames.filter(name => !names.includes(name))
        : unreadableNames,
    };
    const changedFiles = snapshotFiles.filter(file =>
      file.collectionNames.some(name => names.includes(name)),
    );
    // A policy alone would resume screening with an outdated tag table.
    const files =
      isSnapshotInvalid && changedFiles.length > 0
        ? snapshotFiles
        : changedFiles;

    await writeStorage(changes);
    try {
      await writeSnapshot(files, { ...get(), ...update });
    } catch (error) {
      await rollBack(names, files);
      throw error;
    }
    set(update);
    if (isSnapshotInvalid) {
      await rewriteSnapshot();
    }
  };

  const commitChanges = async changes => {
    const replacedNames = get().unreadableNames.filter(name => name in changes);
    const protectedNames = replacedNames.filter(
      name => COLLECTIONS[name].isProtected,
    );
    if (protectedNames.length > 0) {
      showToast(
        `Not saved: your ${formatCollectionLabels(protectedNames)} couldn’t be read. See the Dashboard.`,
      );
      return false;
    }
    // Until a rollback is written, storage differs from the state that an
    // empty commit would confirm.
    if (Object.keys(changes).length > 0 || hasPendingRollback()) {
      await applyChanges(changes);
    }
    if (replacedNames.length > 0) {
      showToast(
        `Replaced your ${formatCollectionLabels(replacedNames)}, which couldn’t be read.`,
      );
    }
    return true;
  };

  /** Resolves to whether `operation` succeeded; shows `failureMessage` if it throws. */
  const enqueueWithToast = (operation, failureMessage) =>
    enqueue(operation).catch(() => {
      showToast(failureMessage);
      return false;
    });

  return {
    load: () =>
      enqueue(async () => {
        const { data, unreadableNames } = await collectionStorage.readAll();
        set({ ...data, unreadableNames });
      }),

    rewriteSnapshot: () => enqueue(rewriteSnapshot),

    /**
     * `getChanges(state)` runs when the commit's turn comes, and returns the new
     * values by collection name, or null for none. Resolves to whether they were saved.
     */
    commit: (getChanges, failureMessage = SAVE_FAILURE_MESSAGE) =>
      enqueueWithToast(
        async () => commitChanges((await getChanges(get())) ?? {}),
        failureMessage,
      ),

    resetUnreadable: () =>
      enqueueWithToast(async () => {
        const changes = pick(FALLBACK_DATA, get().unreadableNames);
        // An emptied address book is due for a sync.
        await applyChanges(
          changes.addressBook
            ? { ...changes, contactsSyncedAt: null }
            : changes,
        );
        return true;
      }, SAVE_FAILURE_MESSAGE),

    deleteAll: () =>
      enqueueWithToast(async () => {
        try {
          await telecom.clearNativeData();
          await collectionStorage.clear();
          pendingRollback = {};
          set({
            ...DEFAULT_DATA,
            unreadableNames: [],
            deletionCount: get().deletionCount + 1,
          });
          return true;
        } finally {
          await rewriteSnapshot();
        }
      }, 'Couldn’t delete your data. Try again.'),
  };
};
