import type { AyahReference } from '../../domain/quran';
import {
  CONTINUOUS_PLAN,
  getNextAyahPosition,
  getNextPosition,
  getPreviousAyahPosition,
  getStartPosition,
  type PlaybackPlan,
  type PlaybackPosition,
} from '../../domain/recitation';
import { addMinutes } from '../../domain/time';
import type { AudioEvent, AudioPlayback } from '../../services/quran';
import { recitationSettingsValue } from '../../store';
import type { TaskContext } from '../task-context';
import { findAudioSource } from './audio-sources';
import { diagnoseAudioFailure } from './diagnose-failure';
import { createObservableState, type ObservableState } from './observable-state';
import { type PlaybackFailure, resolveTrack } from './resolve-track';

export interface RecitationSession {
  status: 'loading' | 'playing' | 'paused' | 'failed';
  failure: PlaybackFailure | null;
  position: PlaybackPosition;
  plan: PlaybackPlan;
  sleepTimer: { minutes: number; endsAt: Date } | null;
}

/** Its state is null while nothing is loaded. */
export interface RecitationPlayer extends ObservableState<RecitationSession | null> {
  play(start: AyahReference, plan?: PlaybackPlan): void;
  /** Also clears a failure. */
  pause(): void;
  /** Also retries after a failure. */
  resume(): void;
  playNext(): void;
  playPrevious(): void;
  stop(): void;
  setAyahPlayCount(ayahPlayCount: number): void;
  setRate(rate: number): void;
  setReciter(reciterId: string): void;
  /** Pauses at the end of the ayah that is playing after `minutes`. Null cancels the timer. */
  setSleepTimer(minutes: number | null): void;
}

export function createRecitationPlayer(context: TaskContext): RecitationPlayer {
  const { audioPlayer, clock, errorReporter } = context.services;
  const { getState, setState, addListener } = createObservableState<RecitationSession | null>(null);
  let playback: AudioPlayback | null = null;
  /** Incremented to make pending loads and the events of earlier tracks obsolete. */
  let loadId = 0;
  /** The `loadId` that produced `playback`. */
  let playbackLoadId = 0;

  function updateSession(changes: Partial<RecitationSession>): void {
    const session = getState();
    if (session) setState({ ...session, ...changes });
  }

  function releasePlayback(): void {
    loadId++;
    playback?.stop();
    playback = null;
  }

  function stop(): void {
    releasePlayback();
    setState(null);
  }

  function handleFailure(failure: PlaybackFailure): void {
    releasePlayback();
    updateSession({ status: 'failed', failure });
  }

  async function handleLoadError(reciterId: string): Promise<void> {
    releasePlayback();
    const id = loadId;
    updateSession({ status: 'loading' });
    const failure = await diagnoseAudioFailure(context, reciterId);
    if (id === loadId) handleFailure(failure);
  }

  function handleUnexpectedError(error: unknown): void {
    errorReporter.reportError(error);
    if (getState()?.status === 'loading') handleFailure('unavailable');
  }

  function handleFinish({ position, plan, sleepTimer }: RecitationSession): void {
    const nextPosition = getNextPosition(position, plan);
    if (!nextPosition) return stop();
    // Checked here because Android runs no JS timers while the screen is off.
    if (sleepTimer && clock.getNow() >= sleepTimer.endsAt) {
      releasePlayback();
      return updateSession({ status: 'paused', position: nextPosition, sleepTimer: null });
    }
    playPosition(nextPosition);
  }

  function handleEvent(event: AudioEvent, session: RecitationSession, reciterId: string): void {
    if (event === 'finished') handleFinish(session);
    else if (event === 'failed') handleLoadError(reciterId).catch(handleUnexpectedError);
    else if (event === 'replaced') {
      releasePlayback();
      updateSession({ status: 'paused' });
    } else if (event === 'playing' && session.status !== 'playing') {
      updateSession({ status: 'playing' });
    } else if (event === 'paused' && session.status === 'playing') {
      updateSession({ status: 'paused' });
    }
  }

  async function loadPosition(requestedPosition: PlaybackPosition, id: number): Promise<void> {
    const result = await resolveTrack(context, requestedPosition);
    if (id !== loadId) return;
    if ('failure' in result) return handleFailure(result.failure);

    const { track, reciter, position } = result;
    updateSession({ position });
    playbackLoadId = id;
    playback = audioPlayer.play(track, (event) => {
      const session = getState();
      if (id === loadId && session) handleEvent(event, session, reciter.id);
    });

    const nextPosition = getNextAyahPosition(position, getState()?.plan ?? CONTINUOUS_PLAN);
    if (nextPosition) audioPlayer.preload(await findAudioSource(context, reciter, nextPosition));
  }

  function playPosition(position: PlaybackPosition): void {
    const id = ++loadId;
    updateSession({ status: 'loading', failure: null, position });
    loadPosition(position, id).catch(handleUnexpectedError);
  }

  function runInSession(action: (session: RecitationSession) => void): void {
    const session = getState();
    if (session) action(session);
  }

  return {
    getState,
    addListener,
    stop,
    play(start, plan) {
      const previous = getState();
      const position = getStartPosition(start);
      setState({
        status: 'loading',
        failure: null,
        position,
        plan: plan ?? { ...CONTINUOUS_PLAN, ayahPlayCount: previous?.plan.ayahPlayCount ?? 1 },
        sleepTimer: previous?.sleepTimer ?? null,
      });
      playPosition(position);
    },
    pause() {
      if (playbackLoadId === loadId) playback?.pause();
      else releasePlayback();
      updateSession({ status: 'paused', failure: null });
    },
    resume: () =>
      runInSession(({ position, sleepTimer }) => {
        if (sleepTimer && clock.getNow() >= sleepTimer.endsAt) updateSession({ sleepTimer: null });
        if (!playback) return playPosition(position);
        updateSession({ status: 'loading' });
        playback.resume();
      }),
    playNext: () =>
      runInSession(({ position, plan }) => {
        const nextPosition = getNextAyahPosition(position, plan);
        if (nextPosition) playPosition(nextPosition);
        else stop();
      }),
    playPrevious: () =>
      runInSession(({ position, plan }) => playPosition(getPreviousAyahPosition(position, plan))),
    setAyahPlayCount: (ayahPlayCount) =>
      runInSession(({ plan }) => updateSession({ plan: { ...plan, ayahPlayCount } })),
    setRate(playbackRate) {
      context.store.updateValue(recitationSettingsValue, { playbackRate });
      playback?.setRate(playbackRate);
    },
    setReciter(reciterId) {
      context.store.updateValue(recitationSettingsValue, { reciterId });
      runInSession(({ status, position }) => {
        if (status === 'paused') releasePlayback();
        else playPosition(position);
      });
    },
    setSleepTimer(minutes) {
      const sleepTimer =
        minutes === null ? null : { minutes, endsAt: addMinutes(clock.getNow(), minutes) };
      updateSession({ sleepTimer });
    },
  };
}
