import { fireEvent, layOutList, pressControl, renderApp, screen } from '../../../test/render-app';
import { listBundledCourses } from '../../domain/learning';
import { courseProgressTable } from '../../store';
import { syncContent } from '../../tasks/sync-content';
import { createTestServices } from '../../../test/test-services';

const [course] = listBundledCourses();
const [lesson] = course.lessons;
const LESSON_PATH = `/courses/${course.id}/${lesson.id}`;
const RECITER = { id: 'reciter', name: 'Reciter', arabicName: '', isPremium: false, surahs: [112] };
const CLIP_PATH = '/media/clips/bismillah.mp3';

/** A scenario in which `change` was synced earlier and the phone is now offline. */
function createSyncedScenario(change) {
  return {
    async seed(_store, environment) {
      const page = { changes: [change], revision: 1, hasMore: false, isRestart: false };
      const { services } = createTestServices({
        ...environment,
        fetch: async () => Response.json(page),
      });
      await syncContent(services);
    },
  };
}

async function answerCorrectly(questions) {
  await pressControl('Take the quiz');
  for (const { options, correctIndex } of questions) {
    await pressControl(options[correctIndex].en);
    await pressControl('Continue');
  }
}

async function readProgress(app) {
  return [...(await app.reopenStore()).getRows(courseProgressTable).values()];
}

describe('guides', () => {
  test('Next shows the following step', async () => {
    await renderApp('/guide/wudu');

    await pressControl('Next');

    expect(screen.getByRole('heading', { name: 'Wash the hands' })).toBeOnTheScreen();
  });

  test('the step list jumps to a step', async () => {
    await renderApp('/guide/wudu');

    await pressControl('All steps');
    await pressControl('9. Wash the feet', 'radio');

    expect(screen.getByText('Step 9 of 10')).toBeOnTheScreen();
  });

  test.each(['/guide/unknown', '/makhraj/unknown', '/namaz/surahs/takbir', '/courses/unknown'])(
    '%s shows the missing state',
    async (path) => {
      await renderApp(path);

      expect(await screen.findByText('This page isn’t available')).toBeOnTheScreen();
    },
  );
});

describe('step audio', () => {
  const clipChange = {
    kind: 'clip',
    id: 'bismillah',
    document: { id: 'bismillah', url: CLIP_PATH },
  };

  test('speaks a text without a clip in the phone’s voice, labelled as such', async () => {
    const app = await renderApp('/guide/wudu');

    await pressControl(/^Listen.*phone’s Arabic voice/);

    expect(app.getEvents('speak')).toEqual([{ text: 'بِسْمِ اللَّهِ', voiceId: 'arabic-voice' }]);
  });

  test('stops speaking when the step changes', async () => {
    const app = await renderApp('/guide/wudu');
    await pressControl(/^Listen/);
    const stopCount = app.getEvents('stopSpeech').length;

    await pressControl('Next');

    expect(app.getEvents('stopSpeech')).toHaveLength(stopCount + 1);
  });

  test('speaking interrupts a recording that is playing', async () => {
    const app = await renderApp('/guide/wudu', { fetch: () => new Promise(() => undefined) });
    const listener = jest.fn();
    app.services.audioPlayer.play(
      { source: { uri: CLIP_PATH }, title: '', artist: '', rate: 1 },
      listener,
    );

    await pressControl(/^Listen/);

    expect(listener).toHaveBeenCalledWith('replaced');
  });

  test('says so when there is neither a clip nor an Arabic voice', async () => {
    await renderApp('/guide/wudu', { options: { speechVoices: [] } });

    expect(await screen.findByText(/^No audio for this text/)).toBeOnTheScreen();
  });

  test('offers a voice that was installed while the app was in the background', async () => {
    const app = await renderApp('/guide/wudu', { options: { speechVoices: [] } });
    await app.setAppState('background');
    app.environment.setOption('speechVoices', [{ id: 'new', languageTag: 'ar' }]);

    await app.setAppState('foreground');

    expect(await screen.findByRole('button', { name: /^Listen/ })).toBeOnTheScreen();
  });

  test('shows a failure of the speech engine', async () => {
    await renderApp('/guide/wudu', { options: { isSpeechFailing: true } });

    await pressControl(/^Listen/);

    expect(screen.getByText(/voice didn’t play/)).toBeOnTheScreen();
  });

  test('plays the published clip of a text', async () => {
    const app = await renderApp('/guide/wudu', createSyncedScenario(clipChange));

    await pressControl(/^Listen.*Recording/);

    expect(app.getEvents('playAudio')).toMatchObject([{ uri: app.services.apiUrl + CLIP_PATH }]);
  });

  test('offers the phone’s voice when the clip cannot be played', async () => {
    await renderApp('/guide/wudu', createSyncedScenario(clipChange));

    await pressControl(/^Listen.*Recording/);

    expect(await screen.findByText(/phone’s Arabic voice/)).toBeOnTheScreen();
  });

  test('plays a surah from the recitation', async () => {
    const app = await renderApp('/namaz/surahs/al-ikhlas', {
      fetch: async (request) =>
        request.url?.endsWith('/reciters')
          ? Response.json([RECITER])
          : new Response(null, { status: 404 }),
    });

    await pressControl(/^Listen/);

    expect(app.getEvents('playAudio')).toMatchObject([
      { uri: expect.stringContaining('/reciter/112001.mp3') },
    ]);
  });
});

describe('masala', () => {
  test('a topic hides the questions of other topics', async () => {
    await renderApp('/masala');

    await pressControl('Zakat', 'radio');
    await layOutList('item-list');

    expect(screen.getByText('Who must pay zakat?')).toBeOnTheScreen();
    expect(screen.queryByText('What breaks wudu?')).toBeNull();
  });

  test('the empty state restores the full list', async () => {
    await renderApp('/masala');
    fireEvent.changeText(screen.getByLabelText('Search questions'), 'xyz');

    await pressControl('Show all questions');
    await layOutList('item-list');

    expect(screen.getByText('What breaks wudu?')).toBeOnTheScreen();
  });
});

describe('courses', () => {
  test('a wrong answer keeps Continue disabled', async () => {
    const [{ options, correctIndex }] = lesson.quiz;
    await renderApp(LESSON_PATH);
    await pressControl('Take the quiz');

    await pressControl(options.at(correctIndex - 1).en);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('the quiz resumes at its question after the lesson is read again', async () => {
    const { options, correctIndex } = lesson.quiz[1];
    await renderApp(LESSON_PATH);
    await answerCorrectly(lesson.quiz.slice(0, 1));
    await pressControl(options.at(correctIndex - 1).en);
    await pressControl('Read the lesson again');

    await pressControl('Take the quiz');

    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
  });

  test('an unfinished quiz stores no progress', async () => {
    const app = await renderApp(LESSON_PATH);

    await answerCorrectly(lesson.quiz.slice(0, -1));

    expect(await readProgress(app)).toEqual([]);
  });

  test('a finished quiz stores the lesson', async () => {
    const app = await renderApp(LESSON_PATH);

    await answerCorrectly(lesson.quiz);

    expect(await readProgress(app)).toMatchObject([{ courseId: course.id, lessonId: lesson.id }]);
  });

  test('Next lesson opens the text of the following lesson', async () => {
    await renderApp(LESSON_PATH);
    await answerCorrectly(lesson.quiz);

    await pressControl('Next lesson');

    expect(screen.getByText('Lesson 2 of 6')).toBeOnTheScreen();
  });

  test('the last lesson of a published course completes it', async () => {
    const document = { ...course, id: 'published', lessons: [lesson] };
    await renderApp(
      `/courses/published/${lesson.id}`,
      createSyncedScenario({ kind: 'course', id: 'published', document }),
    );

    await answerCorrectly(lesson.quiz);

    expect(screen.getByRole('heading', { name: 'Course complete' })).toBeOnTheScreen();
  });
});
