import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, AppState, TextInput } from 'react-native';

import { UiProviders } from '@/components/UiProviders';

import { createStandInServices } from '../../../dev/standIns/services';
import { DictationNotice, MicButton, useDictation } from '.';
import { SILENCE_TIMEOUT_MS, STOP_TIMEOUT_MS } from './recording';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const appStateListeners = new Set();
let services;

function Composer() {
  const [text, setText] = useState('');
  const dictation = useDictation({ text, onChangeText: setText });
  return (
    <>
      <DictationNotice dictation={dictation} />
      <TextInput aria-label="Message" value={text} onChangeText={setText} />
      <MicButton dictation={dictation} />
    </>
  );
}

async function renderComposer() {
  render(
    <UiProviders services={services}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Chat" component={Composer} />
          <Stack.Screen name="Other">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </UiProviders>
  );
  await act(async () => {});
}

const getMic = () => screen.getByRole('button', { name: /^(Speak|Stop listening)$/ });
const getTextBox = () => screen.getByLabelText('Message');
const emitMicEvent = (name) => act(async () => fireEvent(getMic(), name));
const emitTranscript = (text) => act(() => services.speech.emitTranscript(text));
const emitAppState = (state) =>
  act(async () => appStateListeners.forEach((listener) => listener(state)));
const tapMic = () => userEvent.press(getMic());

async function holdMic() {
  await emitMicEvent('pressIn');
  await emitMicEvent('longPress');
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createStandInServices('http://127.0.0.1');
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe('with permission', () => {
  beforeEach(renderComposer);

  test('shows each revision of the transcript in the text box', async () => {
    await holdMic();

    emitTranscript('She eight');
    emitTranscript('She ate half');

    expect(getTextBox()).toHaveDisplayValue('She ate half');
  });

  test.each([
    ['Slept well.', 'Slept well. Ate lunch'],
    ['Slept well. ', 'Slept well. Ate lunch'],
    ['Slept well.\n', 'Slept well.\nAte lunch'],
  ])('appends speech to the typed text %j', async (typedText, expectedText) => {
    fireEvent.changeText(getTextBox(), typedText);
    await tapMic();

    emitTranscript('Ate lunch');

    expect(getTextBox().props.value).toBe(expectedText);
  });

  test('stops listening when a hold is released', async () => {
    await holdMic();

    await emitMicEvent('pressOut');

    expect(services.speech.getIsListening()).toBe(false);
  });

  test('keeps listening after a tap', async () => {
    await tapMic();

    expect(services.speech.getIsListening()).toBe(true);
    expect(getMic()).toHaveAccessibleName('Stop listening');
  });

  test('stops listening at the second tap', async () => {
    await tapMic();

    await tapMic();

    expect(services.speech.getIsListening()).toBe(false);
  });

  test('keeps words that arrive after the release', async () => {
    services.speech.setEndsOnStop(false);
    await holdMic();
    emitTranscript('weight 71');
    await emitMicEvent('pressOut');

    emitTranscript('weight 71.4 kg');

    expect(getTextBox()).toHaveDisplayValue('weight 71.4 kg');
  });

  test('closes the microphone if the recognizer ignores a stop', async () => {
    services.speech.setEndsOnStop(false);
    await holdMic();
    await emitMicEvent('pressOut');

    act(() => jest.advanceTimersByTime(STOP_TIMEOUT_MS));

    expect(services.speech.getIsListening()).toBe(false);
  });

  test('toggles on screen reader activations, which have no touch', async () => {
    await emitMicEvent('press');
    emitTranscript('Ate lunch');

    await emitMicEvent('press');

    expect(getTextBox()).toHaveDisplayValue('Ate lunch');
    expect(services.speech.getIsListening()).toBe(false);
  });

  test('restarts when recognition ends at a pause while the mic is held', async () => {
    await holdMic();
    emitTranscript('her weight was');

    act(() => services.speech.endSession('completed'));
    emitTranscript('71.4 kg');

    expect(getTextBox()).toHaveDisplayValue('her weight was 71.4 kg');
  });

  test.each([
    ['starts a new result', 'Then she slept', 'She ate Then she slept'],
    ['starts a result with the same first word', 'She', 'She ate She'],
    ['repeats the result', 'She ate', 'She ate'],
    ['extends the result', 'She ate half', 'She ate half'],
  ])('keeps earlier words once if the recognizer %s after a pause', async (_, text, expected) => {
    await holdMic();
    emitTranscript('She ate');
    services.speech.endUtterance();

    emitTranscript(text);

    expect(getTextBox()).toHaveDisplayValue(expected);
  });

  test('never overwrites an edit made while listening', async () => {
    await tapMic();
    emitTranscript('weight 17');

    fireEvent.changeText(getTextBox(), 'weight 70');
    emitTranscript('weight 17 kg');

    expect(getTextBox()).toHaveDisplayValue('weight 70');
  });

  test('closes the microphone when the screen loses focus', async () => {
    await tapMic();

    act(() => navigationRef.navigate('Other'));

    expect(services.speech.getIsListening()).toBe(false);
  });

  test('says that nothing was heard after a silent hold', async () => {
    await holdMic();

    await emitMicEvent('pressOut');

    expect(screen.getByText(/didn’t hear anything/)).toBeOnTheScreen();
  });

  describe('after the silence timeout', () => {
    beforeEach(async () => {
      await tapMic();
      emitTranscript('Ate lunch');

      act(() => jest.advanceTimersByTime(SILENCE_TIMEOUT_MS));
    });

    test('closes the microphone', () => {
      expect(services.speech.getIsListening()).toBe(false);
    });

    test('shows the reason', () => {
      expect(screen.getByText(/after a long pause/)).toBeOnTheScreen();
    });
  });

  test('measures the silence timeout from the last word', async () => {
    await tapMic();
    act(() => jest.advanceTimersByTime(SILENCE_TIMEOUT_MS / 2));
    emitTranscript('Ate lunch');

    act(() => jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1));

    expect(services.speech.getIsListening()).toBe(true);
  });

  describe('when the app leaves the foreground', () => {
    beforeEach(async () => {
      await tapMic();
      emitTranscript('Ate lunch');

      await emitAppState('background');
    });

    test('closes the microphone', () => {
      expect(services.speech.getIsListening()).toBe(false);
    });

    test('keeps the transcript', () => {
      expect(getTextBox()).toHaveDisplayValue('Ate lunch');
    });

    test('shows the reason', () => {
      expect(screen.getByText(/was interrupted/)).toBeOnTheScreen();
    });
  });

  test.each([
    ['interrupted', /was interrupted/],
    ['offline', /needs a connection/],
    ['unavailable', /can’t turn speech into text/],
  ])('shows and announces why a session ended as %s', async (reason, expectedMessage) => {
    await tapMic();

    act(() => services.speech.endSession(reason));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(expectedMessage)
    );
  });
});

describe('without permission', () => {
  describe('when the prompt is refused', () => {
    beforeEach(async () => {
      services.permissions.dictation.setPromptAnswer('denied');
      await renderComposer();

      await tapMic();
    });

    test('disables the mic', () => {
      expect(getMic()).toBeDisabled();
    });

    test('shows the reason', () => {
      expect(screen.getByText(/allow the microphone/)).toBeOnTheScreen();
    });

    test('does not listen', () => {
      expect(services.speech.getIsListening()).toBe(false);
    });
  });

  test('offers the system settings', async () => {
    services.permissions.dictation.setStatus('denied');
    await renderComposer();

    await userEvent.press(screen.getByRole('button', { name: 'Open phone settings' }));

    expect(services.permissions.getOpenSettingsCount()).toBe(1);
  });

  test('enables the mic on return from the settings', async () => {
    services.permissions.dictation.setStatus('denied');
    await renderComposer();
    services.permissions.dictation.setStatus('granted');

    await emitAppState('active');

    expect(getMic()).toBeEnabled();
  });

  test('does not listen if the hold was released before the prompt was answered', async () => {
    let answerPrompt;
    services.permissions.requestDictation = () =>
      new Promise((resolve) => (answerPrompt = resolve));
    await renderComposer();
    await holdMic();
    await emitMicEvent('pressOut');

    await act(async () => answerPrompt('granted'));

    expect(services.speech.getIsListening()).toBe(false);
  });
});
