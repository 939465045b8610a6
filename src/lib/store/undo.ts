import { combine, type Change } from "../rules/data";
import type { Device } from "./device";
import { t } from "./language";
import type { Toast, Toasts } from "./toasts";

export type UndoOptions<T> = {
  /** Shown with Undo. `total` counts what the changes gathered so far were about. */
  toast: (result: T, total: number) => Toast;
  /** For a change that only sometimes takes something away. */
  when?: (result: T) => boolean;
  /** Quick changes of one kind gather under one toast and one Undo. */
  gather?: { kind: string; count: (result: T) => number };
  /** Makes it one of a series of steps, which never gather. Undoing it calls this and offers the one before. */
  stepBack?: () => void;
  /** Must succeed before the change is taken back. */
  before?: () => Promise<void>;
  after?: (undone: boolean) => void;
};

type Offer = {
  inverse: Change;
  toast: Toast;
  options: UndoOptions<never>;
  total: number;
  at: number;
  earlier: Offer | undefined;
};

type Deps = {
  device: Device;
  toasts: Toasts;
  /** Runs a job in its turn among the changes. */
  queue: (job: () => Promise<void>) => Promise<void>;
  /** Saves a change, or says that it could not, with `failure` in the toast. */
  save: (change: () => Promise<Change>, failure: Partial<Toast>) => Promise<boolean>;
};

const GATHER_MS = 3000;

/** The Undo of the user's last change, which lasts as long as its toast. */
export function createUndo({ device, toasts, queue, save }: Deps) {
  let current: Offer | undefined;

  function present(offer: Offer | undefined) {
    current = offer;
    if (offer) toasts.show(offer.toast);
    else toasts.hide();
  }

  const takeBack = (offer: Offer) =>
    queue(async () => {
      if (offer !== current) return;
      const { before, after, stepBack } = offer.options;
      const inverse = () => Promise.resolve(before?.()).then(() => offer.inverse);
      const undone = await save(inverse, { undo: offer.toast.undo });
      after?.(undone);
      if (!undone) return;
      stepBack?.();
      present(offer.earlier);
      device.feedback.haptic("light");
      device.feedback.announce(t("toast.undone"));
    });

  function offer<T>(inverse: Change, result: T, options: UndoOptions<T>) {
    const { toast, when, gather, stepBack } = options;
    if (when && !when(result)) return present(undefined);
    const at = device.now();
    const isAlike = gather && !stepBack && current?.options.gather?.kind === gather.kind;
    const gathered = isAlike && Math.abs(at - current!.at) <= GATHER_MS ? current : undefined;
    const total = (gathered?.total ?? 0) + (gather?.count(result) ?? 1);
    const next: Offer = {
      inverse: combine(inverse, gathered?.inverse ?? {}),
      toast: { ...toast(result, total), undo: () => takeBack(next) },
      earlier: stepBack && current?.options.stepBack ? current : undefined,
      options,
      total,
      at,
    };
    present(next);
  }

  return { offer, end: () => present(undefined) };
}
