import i18next from 'i18next';

import { NOTE_LANGUAGES } from '../../domain/integrations/noteLanguages';
import { parseNote } from '../../domain/integrations/parseNote';
import { collectWorkoutFacts } from '../../domain/integrations/workoutFacts';
import type { Session } from '../../domain/training/session';
import { createNoteRequest } from '../../services/createNoteRequest';
import type { LanguageModel } from '../../services/languageModel';
import { getDeviceId } from '../deviceStore';
import { saveSession, useHistoryStore } from '../historyStore';
import { useProfileStore } from '../profileStore';
import { createTaskQueue } from './createTaskQueue';

/** Separates a session that was just saved from one that was loaded from storage or restored. */
const MAX_CHANGE_AGE_MS = 10_000;

const enqueueTask = createTaskQueue();

function haveSameSets(a: Session, b: Session): boolean {
  return JSON.stringify(a.sets) === JSON.stringify(b.sets);
}

/** Returns the stored copy of `session`, unless it has been deleted or its sets have been edited. */
function findCurrentCopy(session: Session): Session | undefined {
  return useHistoryStore
    .getState()
    .sessions.find((copy) => copy.id === session.id && haveSameSets(copy, session));
}

function saveNote(session: Session, note: string): void {
  const currentCopy = findCurrentCopy(session);
  if (currentCopy) void saveSession({ ...currentCopy, note });
}

async function writeNote(languageModel: LanguageModel, session: Session): Promise<void> {
  // An outdated note is emptied. If it were removed, a merge would restore it from an older copy.
  if (session.note) saveNote(session, '');

  const language = NOTE_LANGUAGES[i18next.resolvedLanguage ?? i18next.language];
  if (!language || !languageModel.isAvailable() || !findCurrentCopy(session)) return;
  const facts = collectWorkoutFacts(session, useHistoryStore.getState().sessions);
  const request = createNoteRequest(facts, useProfileStore.getState().units, language);
  // A refusal or an unsupported language leaves the session without a note, which hides its card.
  const response = await languageModel.generateText(request).catch(() => '');
  const note = parseNote(response, request.prompt, language);
  if (note) saveNote(session, note);
}

function needsNote(session: Session, previousCopy: Session | undefined): boolean {
  if (!previousCopy) return !session.note && session.deviceId === getDeviceId();
  const hasNewNote = Boolean(session.note) && session.note !== previousCopy.note;
  return !hasNewNote && !haveSameSets(session, previousCopy);
}

/** Writes a note in the background for each new workout and each edit of its sets. Returns a function that stops. */
export function startNoteWriter(languageModel: LanguageModel): () => void {
  return useHistoryStore.subscribe((history, previousHistory) => {
    const minUpdatedAt = new Date(Date.now() - MAX_CHANGE_AGE_MS).toISOString();
    for (const session of history.sessions.filter(({ updatedAt }) => updatedAt >= minUpdatedAt)) {
      const previousCopy = previousHistory.sessions.find(({ id }) => id === session.id);
      if (needsNote(session, previousCopy)) void enqueueTask(() => writeNote(languageModel, session));
    }
  });
}
