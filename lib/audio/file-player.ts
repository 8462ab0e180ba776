import { type AudioPlayer, type AudioStatus, createAudioPlayer } from "expo-audio";

const PLAYER_OPTIONS = {
  updateInterval: 30,
  // Otherwise iOS deactivates the session 100 ms after a pause, which ends a recording begun since.
  keepAudioSessionActive: true,
};
const STALL_TIMEOUT_MS = 5000;
const END_TOLERANCE_SECONDS = 0.05;

/** "interrupted": the system paused the player, as it does for a call. */
export type FileResult = "finished" | "stopped" | "interrupted";

export type FilePlayback = {
  /** Null resumes the interrupted file. */
  uri: string | null;
  rate: number;
  signal: AbortSignal;
  onPosition?: (positionMs: number) => void;
};

/** Owns the app's one native player, since Android runs out of players at about 40. */
export class FilePlayer {
  private readonly player = createAudioPlayer(null, PLAYER_OPTIONS);
  private handleStatus: ((status: AudioStatus) => void) | null = null;

  constructor(onPlayerCreated?: (player: AudioPlayer) => void) {
    const { player } = this;
    onPlayerCreated?.(player);
    player.addListener("playbackStatusUpdate", (status) => {
      if (this.handleStatus) this.handleStatus(status);
      // expo-audio resumes by itself after a call or a return to the foreground.
      else if (status.playing) player.pause();
    });
  }

  setRate(rate: number): void {
    this.player.setPlaybackRate(rate, "high");
  }

  /** The caller aborts the previous playback first. Rejects if the player fails or stalls. */
  playFile({ uri, rate, signal, onPosition }: FilePlayback): Promise<FileResult> {
    const { player } = this;
    return new Promise((resolve, reject) => {
      let hasStarted = false;
      let stallTimer: ReturnType<typeof setTimeout> | undefined;

      const endPlayback = (outcome: FileResult | Error): void => {
        this.handleStatus = null;
        clearTimeout(stallTimer);
        signal.removeEventListener("abort", handleAbort);
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
        player.pause();
        // Silences the moment between an automatic resume and the pause that answers it.
        player.muted = outcome === "interrupted";
      };

      function handleAbort(): void {
        endPlayback("stopped");
      }

      function restartStallTimer(): void {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(
          () => endPlayback(new Error(`No playback progress for ${STALL_TIMEOUT_MS} ms`)),
          STALL_TIMEOUT_MS,
        );
      }

      function handlePause(): void {
        // The event may be out of date, so the player's current status decides.
        const { playing, isBuffering, currentTime, duration } = player.currentStatus;
        if (playing || isBuffering) return;
        // At the end of a file, iOS can report the pause before `didJustFinish`.
        endPlayback(duration - currentTime < END_TOLERANCE_SECONDS ? "finished" : "interrupted");
      }

      this.handleStatus = (status) => {
        if (status.error) return endPlayback(new Error(status.error));
        // Events of the previous file can still be queued when this one is loaded.
        hasStarted ||= player.currentTime > 0;
        if (!hasStarted) return undefined;
        if (status.didJustFinish) return endPlayback("finished");
        if (!status.playing) return handlePause();
        restartStallTimer();
        return onPosition?.(status.currentTime * 1000);
      };
      signal.addEventListener("abort", handleAbort);
      restartStallTimer();

      try {
        if (uri !== null) player.replace({ uri });
        // iOS sets pitch correction on the current item, so this must follow `replace`.
        this.setRate(rate);
        player.muted = false;
        player.play();
      } catch (error) {
        endPlayback(new Error(`Failed to start the player: ${String(error)}`));
      }
    });
  }
}
