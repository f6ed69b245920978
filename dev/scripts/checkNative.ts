import { ScriptError, runScript } from '@/dev/cli/runScript';
import { exportNativeBundles } from '@/dev/native/exportNativeBundles';
import { findBundleErrors } from '@/dev/native/findBundleErrors';
import { findConfigErrors } from '@/dev/native/findConfigErrors';

runScript(async () => {
  const bundles = await exportNativeBundles();
  const errors = [...findConfigErrors(), ...bundles.flatMap(findBundleErrors)];
  if (errors.length > 0) throw new ScriptError(errors.join('\n'));

  for (const { platform, sourcePaths } of bundles) {
    console.log(
      `${platform}: ${sourcePaths.length} modules, none from dev/ or test/.`
    );
  }
  console.log('The native configuration has every required setting.');
  return true;
});
