import { type AppDependencies, type AppRuntime, createAppRuntime } from '@/app/runtime/app-runtime';

/**
 * Launches the app without rendering, runs `runScenario`, and kills the process after `stepCount` steps.
 * Each call to storage, files or the network has one step before its effect and one after it. In a killed
 * process no such call takes effect or returns. Resolves to whether the kill came before the scenario's end.
 */
export async function runUntilKilled(
  { device, httpAdapter, ...dependencies }: AppDependencies,
  stepCount: number,
  runScenario: (runtime: AppRuntime) => Promise<unknown>,
) {
  let remainingStepCount = stepCount;
  let runtime: AppRuntime | undefined;
  let reportKill: () => void;
  const kill = new Promise<boolean>((resolve) => (reportKill = () => resolve(true)));

  async function takeStep() {
    remainingStepCount -= 1;
    if (remainingStepCount >= 0) return;
    reportKill();
    await new Promise(() => {});
  }

  async function runCall<Result>(call: () => Promise<Result>) {
    await takeStep();
    return call().finally(takeStep);
  }

  function wrapService<Service extends object>(service: Service) {
    return new Proxy<Service>(service, {
      get:
        (target: any, name) =>
        (...args: unknown[]) =>
          runCall(() => target[name](...args)),
    });
  }

  async function runProcess() {
    runtime = await createAppRuntime({
      ...dependencies,
      httpAdapter: (config) => runCall(() => httpAdapter!(config)),
      device: {
        ...device,
        storage: wrapService(device.storage),
        tokenStorage: wrapService(device.tokenStorage),
        documentFiles: wrapService(device.documentFiles),
        cacheFiles: wrapService(device.cacheFiles),
      },
    });
    await runScenario(runtime);
    return false;
  }

  const isKilled = await Promise.race([kill, runProcess()]);
  remainingStepCount = 0;
  // Only clears the timers and listeners, which a real process takes with it.
  void runtime?.stopRuntime();
  return isKilled;
}
