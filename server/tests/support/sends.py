from uuid import uuid4


class SendRecorder:
    """`messages` holds each accepted `OutboundMessage`. Each of `errors` fails one send."""

    def __init__(self):
        self.messages = []
        self.file_contents = []
        self.errors = []

    @property
    def bodies(self):
        return [message.body for message in self.messages]

    def send_message(self, account, message):
        if self.errors:
            raise self.errors.pop(0)
        self.messages.append(message)
        self.file_contents.extend(file.content.read() for file in message.files)
        return f"external-{uuid4()}"
