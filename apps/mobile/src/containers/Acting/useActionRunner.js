import { useIsFocused } from '@react-navigation/native';
import { isDestructive } from '@secops/core/triage/permissions.js';
import { useEffect, useRef, useState } from 'react';

import { backend } from '~/backend/current';
import { refuseIfOffline } from '~/backend/offline';
import { speak } from '~/components/screenReader';
import { toast } from '~/components/toast';
import { dismissFailure, recordFailure, sendAction, useActions } from '~/stores/actions';
import { keepingHost } from '~/stores/hosts';

import { announceContainment, announceSuccess, failureTitle } from './announcements';
import { ArchiveConfirmation } from './ArchiveConfirmation';
import { BulkCloseConfirmation } from './BulkCloseConfirmation';
import { ContainmentConfirmation } from './ContainmentConfirmation';

const SELECTION = 'selection';

/**
 * The one way a screen acts: confirmation and device check where the action is destructive, one
 * request, and its result announced. The screen renders `confirmation`.
 *
 * Each method resolves to the backend's reply, to `{error}`, or to null when nothing was sent
 * because the user backed out or tapped twice. None rejects.
 */
export function useActionRunner() {
  const [question, setQuestion] = useState(null);
  const answerPending = useRef(null);
  const inView = useRef(false);

  const focused = useIsFocused();
  useEffect(() => {
    inView.current = focused;
    return () => {
      inView.current = false;
      // A tapped notification must not leave one host's confirmation over another's alert.
      answerPending.current?.(null);
    };
  }, [focused]);

  function ask(Question, props) {
    if (answerPending.current) return null;
    return new Promise((resolve) => {
      function onAnswer(answer) {
        if (answerPending.current !== onAnswer) return;
        answerPending.current = null;
        setQuestion(null);
        resolve(answer);
      }
      answerPending.current = onAnswer;
      setQuestion(<Question {...props} onAnswer={onAnswer} />);
    });
  }

  // A screen in view shows its FailureNotice; anywhere else a toast has to carry the news.
  function tellFailure(target, outcome) {
    if (!outcome?.error) return outcome;
    const message = `${failureTitle(useActions.getState().failures[target])}. ${outcome.error}`;
    if (inView.current && target !== SELECTION) speak(message);
    else toast(message, 'danger');
    return outcome;
  }

  const send = async (target, request, call) =>
    tellFailure(target, await sendAction(target, request, call));

  // Nobody should confirm and pass the device check only to hear that there is no connection.
  async function confirmed(target, action, Question, props, proceed) {
    try {
      refuseIfOffline();
    } catch (error) {
      return tellFailure(target, recordFailure(target, action, error.message));
    }
    const answer = await ask(Question, props);
    return answer && proceed(answer);
  }

  function act(alert, request) {
    async function proceed() {
      const outcome = await send(alert.id, request, (sent) => backend().act(alert.id, sent));
      if (outcome?.record) announceSuccess(request);
      return outcome;
    }
    return isDestructive(request)
      ? confirmed(alert.id, request.action, ArchiveConfirmation, { alert }, proceed)
      : proceed();
  }

  /** `hosts` are the ones to choose from. With an `alert`, the action goes on its timeline. */
  function contain(action, { hosts, connectionId, alert }) {
    async function proceed(choice) {
      const { hostId } = choice;
      if (alert) dismissFailure(alert.id);
      const outcome = await send(hostId, { action, ...choice }, (sent) =>
        keepingHost(hostId, () =>
          alert ? backend().act(alert.id, sent) : backend().actOnHost(hostId, sent),
        ),
      );
      if (outcome?.record) announceContainment(action, hostId);
      return outcome;
    }
    const props = { action, hosts, connectionId, alert };
    return confirmed((alert ?? hosts[0]).id, action, ContainmentConfirmation, props, proceed);
  }

  /** The caller words the `results`, since it knows which rows they belong to. */
  function actOnMany(ids, request, options) {
    const proceed = () =>
      send(SELECTION, { ...request, ids }, ({ requestId }) =>
        backend().actOnMany(ids, { ...request, requestId }, options),
      );
    const props = { ids, status: request.status };
    return isDestructive(request, { bulk: true })
      ? confirmed(SELECTION, request.action, BulkCloseConfirmation, props, proceed)
      : proceed();
  }

  return { act, contain, actOnMany, confirmation: question };
}
