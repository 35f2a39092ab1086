import {startBuiltPreview} from '../../dev/stack/preview';
import {TestStack} from '../../dev/stack/TestStack';
import {startE2eStack} from './stack';

export default async function setUpStack() {
  const stack = await TestStack.create('e2e');
  try {
    const config = await startE2eStack(stack, port =>
      startBuiltPreview(stack, port),
    );
    process.env.E2E_STACK_CONFIG = JSON.stringify(config);
  } catch (error) {
    await stack.stop();
    throw error;
  }
  return () => stack.stop();
}
