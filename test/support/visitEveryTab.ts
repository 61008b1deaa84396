/** Adds a work, a timber, a tool and a step, and ends in Settings. Jest and Playwright both run it. */
export async function visitEveryTab({ pressControl, enterText }) {
  await pressControl('Add work');
  await enterText('Title', 'Walnut tray');
  await pressControl('Save');
  await pressControl('Back');

  await pressControl('Materials', 'tab');
  await pressControl('Add timber');
  await enterText('Species', 'Walnut');
  await pressControl('Save');

  await pressControl('Knowledge', 'tab');
  await pressControl(/^Mortise and tenon/);
  await pressControl('Use in a step');
  await pressControl(/^Walnut tray/);
  await pressControl('Back');

  await pressControl('Tools', 'tab');
  await pressControl('Add tool');
  await enterText('Name', 'Smoothing plane');
  await enterText('Maintenance interval', '30');
  await pressControl('Save');
  await pressControl('Back');

  await pressControl('Overview', 'tab');
  await pressControl('Settings');
}
