const print = (record) => console.log(JSON.stringify(record, null, 2));

const withFields = (command) =>
  command
    .option('--name <text>')
    .option('--title <text>', 'such as "Sports physiotherapist"')
    .option('--bio <text>');

async function addExpert({reviewer}, fields) {
  print(await reviewer.post('/review/experts', fields));
}

async function editExpert({reviewer}, id, fields) {
  print(
    await reviewer.patch(`/review/experts/${encodeURIComponent(id)}`, fields),
  );
}

async function listExperts({reviewer}) {
  const experts = await reviewer.list('/review/experts?limit=500');
  if (experts.length) console.table(experts, ['id', 'name', 'title']);
  else console.log('No experts.');
}

export function commands(program, onDatabase) {
  const expert = program
    .command('expert')
    .description('Manage the experts who host activities and teach courses');
  withFields(expert.command('add'))
    .description('Add an expert')
    .action(onDatabase(addExpert));
  withFields(expert.command('edit <id>'))
    .description('Change the fields given')
    .action(onDatabase(editExpert));
  expert
    .command('list')
    .description('List experts')
    .action(onDatabase(listExperts));
}
