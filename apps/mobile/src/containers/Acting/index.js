export { ContainmentButtons } from './ContainmentButtons';
export { FailureNotice } from './FailureNotice';
export { useActionRunner } from './useActionRunner';
