import addressParser from 'nodemailer/lib/addressparser';

export default async function aboutRoute(app) {
  const {settings, providers} = app;
  const about = {
    providers: providers.enabled,
    operator: {
      name: settings.OPERATOR_NAME,
      email:
        settings.OPERATOR_EMAIL ?? addressParser(settings.MAIL_FROM)[0].address,
      phone: settings.OPERATOR_PHONE ?? null,
      address: settings.OPERATOR_ADDRESS ?? null,
    },
  };

  app.get('/about', {
    config: {access: 'anyone'},
    schema: {summary: 'Who runs this server, and which providers it accepts'},
    handler: async () => about,
  });
}
