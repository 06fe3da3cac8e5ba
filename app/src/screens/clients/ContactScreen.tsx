const ContactScreen = (): null => null;

export default ContactScreen;
