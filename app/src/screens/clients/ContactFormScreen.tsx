const ContactFormScreen = (): null => null;

export default ContactFormScreen;
