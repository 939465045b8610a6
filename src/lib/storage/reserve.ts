import { RESERVE_KEY, type Disk } from "./disk";

const RESERVE_CHARACTERS = 128 * 1024;

/** In the words of browsers, SQLite and iOS. */
export const isFull = (error: unknown) =>
  /quota|disk is full|SQLITE_FULL|no space|Code=(28|640)\b/i.test(String(error));

/** Room held back for when the disk is full, since even deleting first writes new pages. */
export function createReserve(disk: Disk, write: (job: () => Promise<void>) => Promise<void>) {
  const reserve = {
    isHeld: false,

    /** Rejects unless there is room for the reserve and `more`. */
    async hold(more = 0) {
      await write(() => disk.setItem(RESERVE_KEY, " ".repeat(RESERVE_CHARACTERS + more)));
      reserve.isHeld = true;
    },

    async release() {
      reserve.isHeld = false;
      await disk.multiRemove([RESERVE_KEY]);
    },

    couldMakeRoomFor: (characters: number) => characters < RESERVE_CHARACTERS / 4,
  };
  return reserve;
}
