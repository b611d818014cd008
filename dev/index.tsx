/** The browser preview's entry point. See docs/development.md for its query parameters. */
import { registerRootComponent } from 'expo';
import { App } from '@/app-root';
import { applyScenario } from '@/dev/preview/apply-scenario';
import { createPreviewServices } from '@/dev/preview/services';

async function startPreview(): Promise<void> {
  const url = new URL(location.href);
  const scenarioName = url.searchParams.get('scenario');
  let services = createPreviewServices(
    url.searchParams.get('api') ?? `http://${url.hostname}:8000`,
  );

  if (scenarioName) {
    services = await applyScenario(scenarioName, services);
    // Without the parameter, a reload keeps the data instead of seeding it again.
    url.searchParams.delete('scenario');
    history.replaceState(null, '', url);
  }
  registerRootComponent(() => <App services={services} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
});
