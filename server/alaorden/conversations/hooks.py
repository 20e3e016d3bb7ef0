from alaorden.conversations.models import Conversation, Message
from alaorden.hooks import Hook

# A conversation was created, or a customer wrote in a closed one.
conversation_opened: Hook[[Conversation]] = Hook()

# A customer's message was stored for the first time. This runs in the webhook request, so a
# subscriber only enqueues a job or updates a row.
message_received: Hook[[Message]] = Hook()

# An outbound message or an echo was stored. A subscriber may still complete a queued message.
outbound_message_created: Hook[[Message]] = Hook()

# The worker is about to send. A subscriber raises `PermanentError` to fail the message instead,
# or `RetryableError` to postpone it.
message_sending: Hook[[Message]] = Hook()

send_state_changed: Hook[[Message]] = Hook()
